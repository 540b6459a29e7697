import fc from 'fast-check';

import {
  createProblem,
  generateStock,
  generateVan,
  planFirstFitDecreasing,
  scoreAssignment,
} from '../../../../bench/cut-problems';
import { planCuts, searchAssignment } from './plan-cuts';
import { runInSlices } from './run-steps';

const LARGE_STOCK = {
  runCount: 500,
  runLengthMm: [10_000, 90_000],
  reelCount: 2000,
  reelLengthMm: [10_000, 200_000],
};

function createProblemInMetres(cutLengthsM, reelLengthsM) {
  const convertToMm = (lengthM) => lengthM * 1000;
  return createProblem(cutLengthsM.map(convertToMm), reelLengthsM.map(convertToMm));
}

function scorePlan(problem) {
  return scoreAssignment(problem, planCuts(problem));
}

/** Steps of a metre and a foot give many ties, and steps of 0.01 mm almost none. */
function createProblemArbitrary(maxCutCount, maxReelCount) {
  return fc.constantFrom(100_000, 30_480, 1).chain((stepInHundredths) => {
    const createLengths = (minStepCount, maxMm, maxLength) =>
      fc.array(
        fc
          .integer({ min: minStepCount, max: Math.floor((maxMm * 100) / stepInHundredths) })
          .map((stepCount) => (stepCount * stepInHundredths) / 100),
        { maxLength, size: 'max' },
      );
    return fc
      .tuple(createLengths(1, 90_000, maxCutCount), createLengths(0, 200_000, maxReelCount))
      .map(([cutLengthsMm, reelLengthsMm]) => createProblem(cutLengthsMm, reelLengthsMm));
  });
}

function getCriteria({ placedMm, usedReelCount, longestRemnantMm }) {
  return { placedMm, usedReelCount, longestRemnantMm };
}

/** Scores every assignment that starts with `assignment` and returns the best score. */
function scoreByBruteForce(problem, assignment = []) {
  if (assignment.length === problem.cutLengthsMm.length)
    return scoreAssignment(problem, assignment);
  return [null, ...problem.reels.map((reel) => reel.id)]
    .map((reelId) => [...assignment, reelId])
    .filter((candidate) => scoreAssignment(problem, candidate).shortestRemnantMm >= 0)
    .map((candidate) => scoreByBruteForce(problem, candidate))
    .sort(
      (first, second) =>
        second.placedMm - first.placedMm ||
        first.usedReelCount - second.usedReelCount ||
        second.longestRemnantMm - first.longestRemnantMm,
    )[0];
}

describe('planCuts', () => {
  test('never splices: three 60 m runs on two 100 m reels leave one unplaced', () => {
    expect(scorePlan(createProblemInMetres([60, 60, 60], [100, 100])).unplacedCount).toBe(1);
  });

  test('places the most cable, not the most runs', () => {
    expect(planCuts(createProblemInMetres([10, 20, 95], [100]))).toEqual([null, null, 'reel-0']);
  });

  test('prefers fewer reels to a longer remnant', () => {
    expect(planCuts(createProblemInMetres([40, 40], [40, 40, 500]))).toEqual(['reel-2', 'reel-2']);
  });

  test('keeps the longest reel whole when another one is enough', () => {
    expect(planCuts(createProblemInMetres([40], [500, 100]))).toEqual(['reel-1']);
  });

  test('takes the shortest sufficient reel when the criteria tie', () => {
    expect(planCuts(createProblemInMetres([40], [500, 300, 45, 100, 39]))).toEqual(['reel-2']);
  });

  test('takes identical reels in name order', () => {
    const reels = ['c', 'a', 'b'].map((nameKey, index) => ({
      id: `reel-${index}`,
      nameKey,
      usableLengthMm: 100,
    }));
    expect(planCuts({ cutLengthsMm: [60, 60], reels })).toEqual(['reel-1', 'reel-2']);
  });

  test('fills a 500 ft reel with 500 cuts of 1 ft', () => {
    expect(scorePlan(createProblem(Array(500).fill(304.8), [152_400])).unplacedCount).toBe(0);
  });

  test('leaves a cut that is 0.01 mm too long unplaced', () => {
    expect(planCuts(createProblem([100_000.01], [100_000]))).toEqual([null]);
  });

  test('places nothing without reels', () => {
    expect(planCuts(createProblemInMetres([10, 20], []))).toEqual([null, null]);
  });

  test('rejects more than 500 cuts', () => {
    expect(() => planCuts(createProblem(Array(501).fill(1), [1000]))).toThrow(
      'cutLengthsMm has 501 entries, above the limit of 500',
    );
  });

  test.each([0, -1, NaN, Infinity])('rejects a cut length of %p', (lengthMm) => {
    expect(() => planCuts(createProblem([lengthMm], [1000]))).toThrow(RangeError);
  });

  test('places 500 runs on a stock of 2,000 reels', () => {
    expect(scorePlan(generateStock(LARGE_STOCK, 1)).unplacedCount).toBe(0);
  });

  test('uses up every reel when 500 runs far exceed the stock', () => {
    const stock = { ...LARGE_STOCK, reelCount: 20, reelLengthMm: [100_000, 500_000] };
    expect(scorePlan(generateStock(stock, 1)).longestRemnantMm).toBe(0);
  });

  test('fits at least 99 of 100 vans that have 1% to spare', () => {
    const shape = { runsPerReel: [2, 5], runLengthMm: [8000, 120_000], stepMm: 100 };
    const scores = Array.from({ length: 100 }, (_, seed) => scorePlan(generateVan(shape, seed)));
    expect(scores.filter((score) => score.unplacedCount === 0).length).toBeGreaterThanOrEqual(99);
  });

  test('uses 9 reels where first-fit decreasing uses 11', () => {
    const cutLengthsM = [51, 27, 26, 23, 23].flatMap((lengthM) => Array(6).fill(lengthM));
    const problem = createProblemInMetres(cutLengthsM, Array(20).fill(100));
    expect(scoreAssignment(problem, planFirstFitDecreasing(problem)).usedReelCount).toBe(11);
    expect(scorePlan(problem).usedReelCount).toBe(9);
  });

  test('collects the spare length of a 12-cut plan on one reel', () => {
    const cutLengthsM = [41, 33, 26, 47, 38, 35, 52, 29, 31, 28, 44, 37];
    expect(
      scorePlan(createProblemInMetres(cutLengthsM, [100, 120, 140, 160])).longestRemnantMm,
    ).toBe(79_000);
  });
});

describe('planCuts properties', () => {
  const problems = createProblemArbitrary(40, 10);

  function assertProperty(arbitrary, check, numRuns = 60) {
    fc.assert(fc.property(arbitrary, check), { numRuns });
  }

  test('overfills no reel', () => {
    assertProperty(problems, (problem) => {
      expect(scorePlan(problem).shortestRemnantMm).toBeGreaterThanOrEqual(0);
    });
  });

  test('drops and repeats no run', () => {
    assertProperty(problems, (problem) => {
      const assignment = planCuts(problem);
      const destinations = [null, ...problem.reels.map((reel) => reel.id)];
      expect(assignment).toHaveLength(problem.cutLengthsMm.length);
      expect(destinations).toEqual(expect.arrayContaining(assignment));
    });
  });

  test('leaves no run unplaced that fits a remnant', () => {
    assertProperty(problems, (problem) => {
      const assignment = planCuts(problem);
      const unplacedLengthsMm = problem.cutLengthsMm.filter((_, index) => !assignment[index]);
      const { longestRemnantMm } = scoreAssignment(problem, assignment);
      expect(Math.min(...unplacedLengthsMm)).toBeGreaterThan(longestRemnantMm);
    });
  });

  test('places no less than first-fit decreasing, with the reels in any of three orders', () => {
    assertProperty(problems, (problem) => {
      const { placedMm } = scorePlan(problem);
      const shortestFirst = [...problem.reels].sort(
        (first, second) => first.usableLengthMm - second.usableLengthMm,
      );
      for (const reels of [problem.reels, shortestFirst, [...shortestFirst].reverse()]) {
        const baseline = scoreAssignment(problem, planFirstFitDecreasing({ ...problem, reels }));
        expect(placedMm).toBeGreaterThanOrEqual(baseline.placedMm);
      }
    });
  });

  test('gives the same plan for any order of the reels', () => {
    assertProperty(problems, (problem) => {
      const reels = [...problem.reels].reverse();
      expect(planCuts({ ...problem, reels })).toEqual(planCuts(problem));
    });
  });

  test.each([
    [4, 7],
    [7, 3],
    [10, 2],
  ])('matches brute force on all criteria for up to %i runs on %i reels', (cutCount, reelCount) => {
    assertProperty(
      createProblemArbitrary(cutCount, reelCount),
      (problem) => {
        expect(getCriteria(scorePlan(problem))).toEqual(getCriteria(scoreByBruteForce(problem)));
      },
      100,
    );
  });
});

describe('a search in slices', () => {
  const problem = generateStock({ ...LARGE_STOCK, runCount: 40, reelCount: 60 }, 1);

  beforeEach(() => {
    let time = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (time += 0.5));
  });
  afterEach(() => jest.restoreAllMocks());

  test('gives the same plan as planCuts', async () => {
    expect(await runInSlices(searchAssignment(problem), jest.fn())).toEqual(planCuts(problem));
  });

  test('lets a timer run before it finishes', async () => {
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);
    await runInSlices(searchAssignment(problem), jest.fn());
    expect(onTimeout).toHaveBeenCalled();
  });
});
