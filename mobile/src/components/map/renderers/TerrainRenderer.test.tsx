import { render, waitFor } from '@testing-library/react-native';
import { routeLine } from '../sceneParts';
import { TerrainRenderer } from './TerrainRenderer';

const mockPosted = [];

// A page that is ready between a render and its effects, as a real one sometimes is.
jest.mock('../../../device/EmbeddedPage', () => ({
  EmbeddedPage({ ref, onReady }) {
    const react = require('react');
    react.useImperativeHandle(ref, () => ({ post: message => void mockPosted.push(message) }), []);
    react.useLayoutEffect(() => onReady(), []);
    return null;
  },
}));

test('a page that becomes ready in the middle of an update still gets the whole scene', async () => {
  const line = routeLine('walk', [
    [-77, 40],
    [-77, 40.01],
  ]);
  const camera = { center: { lat: 40, lng: -77 }, zoom: 14 };
  render(<TerrainRenderer tiles={[]} layers={[{ id: 'route', lines: [line] }]} camera={camera} dot={null} />);
  await waitFor(() => expect(mockPosted.map(({ kind }) => kind)).toContain('camera'));
  expect(mockPosted.find(({ kind }) => kind === 'layers')).toMatchObject({ changes: [{ putLines: [line] }] });
});
