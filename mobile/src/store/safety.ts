// Emergency contacts, for screens.
import { emergencyContacts } from '../services/emergencyContacts';
import { mirror } from './appStore';

export const selectEmergencyContacts = mirror('emergencyContacts', emergencyContacts);
