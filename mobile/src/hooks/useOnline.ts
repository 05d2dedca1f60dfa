// Whether the phone has a connection.
import { useAppSelector } from '../store/appStore';
import { selectConnection } from '../store/phoneSelectors';

export const useOnline = () => useAppSelector(state => selectConnection(state).online);
