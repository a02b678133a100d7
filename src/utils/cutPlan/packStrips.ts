import type { Strip } from './CutPlan';

const MAX_SEARCH_STEPS_PER_ROLL = 1_000;

export function sumStripLengths(strips: Strip[]): number {
  return strips.reduce((sum, strip) => sum + strip.lengthUm, 0);
}

function packFirstFit(descendingStrips: Strip[], rollLengthUm: number): Strip[][] {
  const rolls: { strips: Strip[]; freeLengthUm: number }[] = [];
  for (const strip of descendingStrips) {
    const roll = rolls.find(({ freeLengthUm }) => strip.lengthUm <= freeLengthUm);
    if (roll) {
      roll.strips.push(strip);
      roll.freeLengthUm -= strip.lengthUm;
    } else {
      rolls.push({ strips: [strip], freeLengthUm: rollLengthUm - strip.lengthUm });
    }
  }
  return rolls.map(({ strips }) => strips);
}

/** A bounded depth-first search for the strips that leave the least of one roll. */
function findFullestRoll(descendingStrips: Strip[], rollLengthUm: number): Strip[] {
  let best = { strips: [] as Strip[], freeLengthUm: rollLengthUm };
  let stepCount = 0;

  function extendRoll(strips: Strip[], freeLengthUm: number, startIndex: number): void {
    if (freeLengthUm < best.freeLengthUm) best = { strips, freeLengthUm };
    let previousLengthUm = 0;
    for (let index = startIndex; stepCount < MAX_SEARCH_STEPS_PER_ROLL; index++) {
      const strip = descendingStrips[index];
      if (!strip) return;
      stepCount++;
      if (strip.lengthUm > freeLengthUm || strip.lengthUm === previousLengthUm) continue;
      previousLengthUm = strip.lengthUm;
      extendRoll([...strips, strip], freeLengthUm - strip.lengthUm, index + 1);
    }
  }

  extendRoll([], rollLengthUm, 0);
  return best.strips;
}

function packFullestFirst(descendingStrips: Strip[], rollLengthUm: number): Strip[][] {
  const rolls: Strip[][] = [];
  const remainingStrips = new Set(descendingStrips);
  while (remainingStrips.size > 0) {
    const strips = findFullestRoll([...remainingStrips], rollLengthUm);
    rolls.push(strips);
    for (const strip of strips) remainingStrips.delete(strip);
  }
  return rolls;
}

/**
 * Divides strips of one width among as few rolls as it can. First-fit decreasing keeps equal
 * strips together, so the search replaces it only to save a roll.
 */
export function packStrips(strips: Strip[], rollLengthUm: number): Strip[][] {
  const descendingStrips = [...strips].sort((first, second) => second.lengthUm - first.lengthUm);
  const firstFitRolls = packFirstFit(descendingStrips, rollLengthUm);
  const minRollCount = Math.ceil(sumStripLengths(strips) / rollLengthUm);
  if (firstFitRolls.length === minRollCount) return firstFitRolls;
  const searchedRolls = packFullestFirst(descendingStrips, rollLengthUm);
  return searchedRolls.length < firstFitRolls.length ? searchedRolls : firstFitRolls;
}
