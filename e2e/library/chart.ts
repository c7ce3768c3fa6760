import type { Page } from '@playwright/test';

/** A point inside each muscle group, on a figure that is 200 wide with the spine at 0. */
export const musclePoints = {
  Shoulders: ['front', 50, 92],
  Chest: ['front', -20, 102],
  Biceps: ['front', 55, 135],
  Forearms: ['front', -70, 185],
  Abs: ['front', 8, 150],
  Obliques: ['front', 26, 170],
  Quadriceps: ['front', -28, 245],
  Adductors: ['front', 10, 240],
  Traps: ['back', 10, 85],
  'Upper back': ['back', -28, 108],
  Lats: ['back', 25, 145],
  Triceps: ['back', -56, 132],
  'Lower back': ['back', 8, 175],
  Glutes: ['back', -18, 218],
  Abductors: ['back', 30, 193],
  Hamstrings: ['back', 25, 265],
  Calves: ['back', -24, 345],
} as const;

export async function tapMuscle(page: Page, name: string) {
  const [side, x, y] = musclePoints[name];
  const figure = page.getByTestId(`body-${side}`);
  const scale = (await figure.boundingBox()).width / 200;
  await figure.click({ position: { x: (x + 100) * scale, y: y * scale }, delay: 60 });
}
