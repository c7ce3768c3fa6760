import type { BodySide, MuscleGroupId } from '@spotset/core/library';
import { mirrored, outline, type Outline } from './outline';

// The figure is symmetrical: x runs outwards from the spine, y down from above the head, and only
// one half of each shape is written.

export const BODY_FRAME = { x: -100, y: 0, width: 200, height: 440 };

const square = (y: number, size: number): typeof BODY_FRAME => ({
  x: -size / 2,
  y,
  width: size,
  height: size,
});

/** The part of the figure that shows a group well at the size of a thumbnail. */
export const closeUpOf: Record<MuscleGroupId, typeof BODY_FRAME> = {
  traps: square(25, 140),
  shoulders: square(35, 145),
  chest: square(40, 140),
  upper_back: square(40, 140),
  biceps: square(55, 155),
  triceps: square(55, 155),
  lats: square(65, 140),
  forearms: square(80, 190),
  abs: square(100, 130),
  obliques: square(100, 130),
  lower_back: square(105, 130),
  glutes: square(155, 120),
  abductors: square(150, 115),
  adductors: square(190, 125),
  quadriceps: square(185, 135),
  hamstrings: square(195, 130),
  calves: square(300, 130),
};

const halfBody = outline(`
  8,3 17,12 18,26 19,33 16,44 12,52 12,63 24,71 42,75 56,82 62,100 62,114 68,134 70,156 79,172
  83,198 86,217 94,225 98,239 94,239 91,233 94,251 90,258 82,255 77,238 76,222 64,200 54,178
  52,163 44,142 42,128 38,148 32,170 35,188 40,206 45,236 45,268 38,300 37,318 42,344 38,374
  30,404 31,416 39,430 36,436 14,436 13,424 16,404 13,380 8,350 13,322 10,304 6,272 2,240 1,229`);

export const silhouette: Outline = [...halfBody, ...mirrored(halfBody)];

interface MuscleShape {
  group: MuscleGroupId;
  half: Outline;
}

function shapes(group: MuscleGroupId, ...halves: string[]): MuscleShape[] {
  return halves.map((half) => ({ group, half: outline(half) }));
}

export const muscleShapes: Record<BodySide, readonly MuscleShape[]> = {
  front: [
    shapes('traps', '12,66 14,66.5 23,73 35,76.5 34,78 14,80 11,77'),
    shapes('shoulders', '32,81 43,77 55,84 60,101 59,115 57,116 46,106 41,91 32,83'),
    shapes('chest', '1.5,87 5,83 27,82 38,92 43,107 37,119 21,126 4,122 1.5,117'),
    shapes('biceps', '45,109 48,110 59,120 65,138 66,156 60,161 52,155 45,136 43,118'),
    shapes(
      'forearms',
      '63,164 68,158 77,173 81,198 83,216 81,217 73,195 64,176',
      '54,163 59,165 63,179 71,197 79,217 77,219 66,199 56,178',
    ),
    shapes(
      'abs',
      '1.5,127 4,125 15,127.5 17.5,131 17.5,139 15,141.5 4,140 1.5,138',
      '1.5,144 4,142 15,143.5 17.5,146 17.5,155 15,157.5 4,157 1.5,155',
      '1.5,161 4,159 15,159.5 17.5,162 17,172 14.5,174.5 4,175 1.5,173',
      '1.5,179 4,177 14,176.5 17,179 15,197 7,216 3,218 1.5,215',
    ),
    shapes(
      'obliques',
      '20,130 23,127 36,122 39,122 38,138 34,151 32,152 20,142',
      '20,146 22,146 33,156 29.5,170 33,188 30,195 19,204 17.5,202 20,180',
    ),
    shapes('adductors', '4,228 12,217 14,217 17,234 16,256 11,277 9,276 4,246'),
    shapes(
      'quadriceps',
      '17,213 30,200 33,203 35,236 32,268 26,292 23,291 19,262 20,236',
      '35,203 37,204 43,236 43,267 36,297 31,300 28,294 35,268 37.5,236',
      '17,261 18,264 21,290 23,299 18,305 12,299 11,283',
    ),
    shapes(
      'calves',
      '29,327 35,323 40,344 36,373 28,401 26,400 26,360',
      '15,325 19,330 22,352 21,388 19,392 15,378 10,350',
    ),
  ].flat(),
  back: [
    shapes('traps', '1.5,52 3,50 9,51 10,65 23,73 37,77 37,79 24,87 15,108 4,138 1.5,138'),
    shapes('shoulders', '31,85 43,77 55,84 60,101 59,114 57,114 46,103 31,88'),
    shapes('upper_back', '25,89 28,88 44,104 42,114 30,121 13,124 12,122 18,106'),
    shapes('lats', '10,127 30,123.5 40,118 41,121 36,148 29,170 22,180 20,179 14,156 6,141'),
    shapes(
      'triceps',
      '46,107 48,108 52,118 55,138 60,155 55,159 47,143 43,122',
      '52,112 54,113 61,119 66,135 67,153 63,155 57,137',
    ),
    shapes(
      'forearms',
      '65,166 69,159 77,173 81,198 83,216 81,217 74,196 66,178',
      '54,166 61,167 64,180 72,198 79,217 77,219 66,199 56,179',
    ),
    shapes('lower_back', '1.5,144 4,142 12,157 19,182 17,188 4,198 1.5,197'),
    shapes('obliques', '29,174 30.5,174 33,186 31,187 23,183 23,182'),
    shapes('abductors', '18,190 22,185 33,189 38,206 40,220 38,220 32,203'),
    shapes('glutes', '1.5,203 15,191 30,204 37,223 32,236 14,240 3,233 1.5,226'),
    shapes('adductors', '4,239 6,238 12,242 12,256 10,277 8.5,275'),
    shapes(
      'hamstrings',
      '14.5,244 17,242 25,241 26,245 24,278 19,306 14,313 11,292',
      '28,243 30,240 38,230 41,232 43,264 36,298 35,312 31,309 26,280',
    ),
    shapes(
      'calves',
      '16,321 22,319 24,330 24,360 18,374 12,365 10,348',
      '26,330 28,319 34,320 40,344 37,364 31,370 26,360',
      '16,377 20,376 25,367 30,373 35,371 28,400 25,406 19,402',
    ),
  ].flat(),
};
