import { bodySides, muscleGroupIds, muscleGroupsBySide, sideOf } from '@spotset/core/library';
import { describe, expect, it } from 'vitest';
import { muscleAt, musclesPath } from '../../src/features/library/figure/body-map';
import { BODY_FRAME } from '../../src/features/library/figure/body-shapes';

describe('the anatomy chart', () => {
  it('draws every muscle group on its side', () => {
    expect(
      muscleGroupIds.filter(
        (group) => !/^M[\d\s.LQZM-]+$/.test(musclesPath(sideOf(group), [group])),
      ),
    ).toEqual([]);
  });

  it.each(bodySides)('gives every group of the %s a fair area to tap', (side) => {
    const area = {};
    for (let x = 2; x < BODY_FRAME.width / 2; x += 4) {
      for (let y = 0; y < BODY_FRAME.height; y += 4) {
        const group = muscleAt(side, { x, y });
        area[group] = (area[group] ?? 0) + 16;
      }
    }
    expect(muscleGroupsBySide[side].filter((group) => !(area[group] >= 700))).toEqual([]);
  });

  it.each([
    ['front', 20, 100, 'chest'],
    ['front', -20, 100, 'chest'],
    ['front', 0, 150, 'abs'],
    ['front', 90, 190, 'forearms'],
    ['back', 25, 145, 'lats'],
    ['back', -18, 220, 'glutes'],
    ['front', 0, 20, undefined],
    ['back', 90, 400, undefined],
  ])('takes a tap on the %s at %i, %i for %s', (side, x, y, group) => {
    expect(muscleAt(side, { x, y })).toBe(group);
  });
});
