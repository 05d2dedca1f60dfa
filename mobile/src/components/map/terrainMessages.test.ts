import fc from 'fast-check';
import { layersMessage } from './terrainMessages';

const PATHS = [0, 1, 2].map(n => [
  [n, 0],
  [n, 1],
]);
const PIN_LISTS = [undefined, [], [{ id: 'p', lat: 1, lng: 2 }], [{ id: 'q', lat: 3, lng: 4 }]];
const withIds = (ids, rest) =>
  fc.uniqueArray(fc.record({ id: fc.constantFrom(...ids), ...rest }), { selector: item => item.id });
const lines = withIds(['x', 'y', 'z'], { path: fc.constantFrom(...PATHS), color: fc.constantFrom('red', 'blue') });
const scene = withIds(['a', 'b', 'c'], { lines, pins: fc.constantFrom(...PIN_LISTS) });

const drawing = layers =>
  layers.map(layer => [layer.id, Object.fromEntries(layer.lines.map(line => [line.id, line])), layer.pins ?? []]);

test('applying each message leaves the page with exactly the latest scene', () => {
  fc.assert(
    fc.property(fc.array(scene), scenes => {
      let page = [];
      scenes.forEach((layers, index) => {
        const message = layersMessage(scenes[index - 1] ?? [], layers);
        page = !message
          ? page
          : message.order.map(id => {
              const old = page.find(layer => layer.id === id) ?? { id, lines: [] };
              const change = message.changes.find(candidate => candidate.id === id) ?? {
                putLines: [],
                dropLineIds: [],
              };
              return {
                id,
                pins: change.pins ?? old.pins,
                lines: [...old.lines.filter(line => !change.dropLineIds.includes(line.id)), ...change.putLines],
              };
            });
        expect(drawing(page)).toEqual(drawing(layers));
      });
    }),
    { seed: 7 },
  );
});

test('a growing track sends only its newest piece, and an unchanged scene sends nothing', () => {
  const [first, second, longer] = PATHS;
  const before = [
    {
      id: 'way',
      lines: [
        { id: '0', path: first },
        { id: '1', path: second },
      ],
    },
  ];
  const after = [
    {
      id: 'way',
      lines: [
        { id: '0', path: first },
        { id: '1', path: longer },
      ],
    },
  ];
  expect(layersMessage(before, after).changes).toEqual([
    { id: 'way', putLines: [{ id: '1', path: longer }], dropLineIds: [] },
  ]);
  expect(layersMessage(after, [{ ...after[0] }])).toBeNull();
});
