import { takeTurns } from '../data/in-turn';
import { report } from '../data/report';

type Restore = () => Promise<void>;

interface Backlight {
  /** Gives the way back to the brightness that it found. */
  turnUp: () => Promise<Restore>;
  isAppActive: () => boolean;
  onAppChange: (listener: () => void) => { remove: () => void };
}

/**
 * Keeps the screen bright while anything holds it and the app is in front. Changes run in turn, so
 * that full brightness is never mistaken for the level to go back to.
 */
export function createBrightnessHold(backlight: Backlight): () => () => void {
  const inTurn = takeTurns();
  let holds = 0;
  let restore: Restore | null = null;

  function settle(): void {
    inTurn(async () => {
      if (holds > 0 && backlight.isAppActive()) {
        restore ??= await backlight.turnUp();
      } else {
        await restore?.();
        restore = null;
      }
    }).catch(report);
  }

  return () => {
    const watching = backlight.onAppChange(settle);
    holds += 1;
    settle();
    return () => {
      watching.remove();
      holds -= 1;
      settle();
    };
  };
}
