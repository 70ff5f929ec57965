import fc from 'fast-check';
import { layOutPins } from '../pinLayout';

const OPTIONS = {
  visibleArea: { minX: 0, minY: 0, maxX: 400, maxY: 400 },
  obstacles: [],
  maxDisplacement: 0,
};

function buildPin(x, y, overrides) {
  return {
    x,
    y,
    dotWidth: 26,
    chipWidth: 100,
    isChipRequired: false,
    ...overrides,
  };
}

function listShapes(pins, options = OPTIONS) {
  return layOutPins(pins, options).map(placement => placement?.shape ?? null);
}

function hasOverlap(a, b) {
  return (
    a.minX < b.maxX && b.minX < a.maxX && a.minY < b.maxY && b.minY < a.maxY
  );
}

it('centres a chip above an isolated pin', () => {
  expect(layOutPins([buildPin(200, 200)], OPTIONS)).toEqual([
    { shape: 'chipAbove', minX: 150, minY: 159, maxX: 250, maxY: 191 },
  ]);
});

it('shifts a chip to keep it inside the left edge', () => {
  const [placement] = layOutPins([buildPin(30, 200)], OPTIONS);

  expect(placement).toMatchObject({ shape: 'chipAbove', minX: 12 });
});

it('puts the chip below a pin at the top edge', () => {
  expect(listShapes([buildPin(200, 20)])).toEqual(['chipBelow']);
});

it('shrinks a chip to a dot when it would cover other dots', () => {
  const pins = [buildPin(200, 200), buildPin(200, 170), buildPin(200, 230)];

  expect(listShapes(pins)).toEqual(['dot', 'chipAbove', 'chipBelow']);
});

it('keeps a required chip at the cost of a later dot', () => {
  const pins = [
    buildPin(200, 200, { isChipRequired: true }),
    buildPin(200, 170),
    buildPin(200, 230),
  ];

  expect(listShapes(pins)).toEqual(['chipAbove', null, 'chipBelow']);
});

it('moves a dot off the start marker', () => {
  const [placement] = layOutPins([buildPin(200, 200, { chipWidth: null })], {
    ...OPTIONS,
    obstacles: [{ x: 200, y: 200 }],
    maxDisplacement: 1,
  });

  expect(placement).toMatchObject({ minX: 214, minY: 187 });
});

it('places all of 200 pins at one point', () => {
  const pins = Array.from({ length: 200 }, () => buildPin(200, 200));

  const shapes = listShapes(pins, { ...OPTIONS, maxDisplacement: 9 });

  expect(shapes).not.toContain(null);
});

it('never returns overlapping placements', () => {
  const pinArbitrary = fc.record({
    x: fc.nat(400),
    y: fc.nat(400),
    dotWidth: fc.constantFrom(26, 34),
    chipWidth: fc.constantFrom(null, 100, 150),
    isChipRequired: fc.boolean(),
  });

  fc.assert(
    fc.property(
      fc.array(pinArbitrary, { minLength: 60 }),
      fc.nat(3),
      (pins, maxDisplacement) => {
        const options = { ...OPTIONS, maxDisplacement };
        const boxes = layOutPins(pins, options).filter(Boolean);

        expect(
          boxes.filter(a => boxes.some(b => a !== b && hasOverlap(a, b))),
        ).toEqual([]);
      },
    ),
  );
});

it('displaces a dot only within the visible area', () => {
  const pin = buildPin(380, 200, { chipWidth: null });

  const [, placement] = layOutPins([pin, pin], {
    ...OPTIONS,
    maxDisplacement: 1,
  });

  expect(placement).toMatchObject({ minX: 367, minY: 214 });
});
