import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {PerspectiveCamera, Raycaster} from 'three';
import {BOOTH} from '../dimensions.js';
import {planFloor} from './floorPlan.js';
import {aim} from './lens.js';
import {createVisitor} from './visitor.js';

const RUNS = {seed: 9, numRuns: 60};
const VIEW = {aspect: 0.5, reducedMotion: true};

const between = (min, max) => fc.double({min, max, noNaN: true});
const halls = fc
  .uniqueArray(
    fc.record({
      gridX: fc.nat(7),
      gridY: fc.nat(4),
      template: fc.integer({min: 1, max: 6}),
    }),
    {
      minLength: 1,
      maxLength: 30,
      selector: cell => `${cell.gridX} ${cell.gridY}`,
    },
  )
  .map(cells => planFloor(cells.map((cell, id) => ({...cell, id}))));

const axis = fc.integer({min: -1, max: 1});
const moves = fc.array(
  fc.oneof(
    fc.tuple(
      fc.constant('walkTo'),
      fc.record({x: between(-20, 90), z: between(-70, 40)}),
    ),
    fc.tuple(
      fc.constant('steer'),
      fc.record({right: axis, ahead: axis, turn: axis}),
      between(0, 3),
    ),
    fc.tuple(fc.constant('drag'), between(-1, 1), between(-1, 1)),
    fc.tuple(fc.constant('setOverview'), fc.boolean()),
  ),
  {maxLength: 40, size: 'max'},
);

const isInBooth = ({plots}, {x, z}) =>
  plots.some(
    plot =>
      Math.abs(x - plot.x) < BOOTH.width / 2 &&
      Math.abs(z - plot.z) < BOOTH.depth / 2,
  );

test('no moves end inside a booth or outside the walls', () => {
  fc.assert(
    fc.property(halls, moves, (plan, sequence) => {
      const visitor = createVisitor(plan, undefined, VIEW);
      const {left, right, back, front} = plan.bounds;
      for (const [move, ...values] of sequence) {
        visitor[move](...values);
        const place = visitor.place();
        assert.ok(place.overview || !isInBooth(plan, place));
        assert.ok(left <= place.x && place.x <= right);
        assert.ok(back <= place.z && place.z <= front);
      }
    }),
    RUNS,
  );
});

test('a walk to a spot behind a booth stops in front of the booth', () => {
  const plan = planFloor([{id: 'a', gridX: 0, gridY: 0, template: 1}]);
  const {x, z} = plan.walk({x: 3, z: 5}, {x: 3, z: -8});
  assert.equal(x, 3);
  assert.ok(z > 0 && z < 0.6);
});

test('going to a stand puts it in the middle of any screen', () => {
  fc.assert(
    fc.property(halls, fc.nat(), between(0.4, 2.4), (plan, n, aspect) => {
      const plots = plan.plots.filter(({stand}) => stand);
      const plot = plots[n % plots.length];
      const visitor = createVisitor(plan, undefined, {...VIEW, aspect});
      const camera = new PerspectiveCamera(undefined, aspect);
      const raycaster = new Raycaster();
      visitor.goTo(plot);
      aim(camera, visitor.pose());
      raycaster.setFromCamera({x: 0, y: 0}, camera);
      assert.equal(plan.pick(raycaster.ray).stand, plot.stand);
    }),
    RUNS,
  );
});

test('a journey glides and ends, unless motion is reduced', () => {
  const plan = planFloor([]);
  const visitor = createVisitor(plan, undefined, {
    ...VIEW,
    reducedMotion: false,
  });
  const {x, z} = plan.entrance;
  visitor.walkTo({x, z: z - 6});
  visitor.advance(0.3);
  assert.ok(visitor.pose().z < z && visitor.pose().z > z - 6);
  visitor.advance(2);
  assert.equal(visitor.isTravelling(), false);
  assert.equal(visitor.pose().z, z - 6);
});

test('a kept place that is broken, or now inside a booth, gives a free one', () => {
  const plan = planFloor([{id: 'a', gridX: 0, gridY: 0, template: 1}]);
  const start = createVisitor(plan, undefined, VIEW).place();
  assert.deepEqual(createVisitor(plan, {x: 'far'}, VIEW).place(), start);
  const moved = createVisitor(plan, {...start, x: 3, z: -2}, VIEW).place();
  assert.ok(plan.isFree(moved.x, moved.z));
});
