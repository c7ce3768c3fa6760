import fc from 'fast-check';
import { setImmediate as settled } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createBrightnessHold } from '../../src/device/brightness-hold';

it('is bright just while a card shows in front, and always returns to her own level', async () => {
  const step = fc.tuple(fc.constantFrom('show', 'hide', 'leave', 'return'), fc.nat(6));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 20 }), async (steps) => {
      const phone = { level: 0.3, active: true, listeners: new Set<() => void>() };
      const hold = createBrightnessHold({
        async turnUp() {
          const before = await Promise.resolve(phone.level);
          phone.level = await Promise.resolve(1);
          return async () => void (phone.level = await Promise.resolve(before));
        },
        isAppActive: () => phone.active,
        onAppChange(listener) {
          const own = () => listener();
          phone.listeners.add(own);
          return { remove: () => phone.listeners.delete(own) };
        },
      });

      const shown: (() => void)[] = [];
      for (const [action, ticks] of steps) {
        if (action === 'show') shown.push(hold());
        else if (action === 'hide') shown.shift()?.();
        else {
          phone.active = action === 'return';
          phone.listeners.forEach((listener) => listener());
        }
        for (let tick = 0; tick < ticks; tick++) await Promise.resolve();
      }
      await settled();
      expect(phone.level).toBe(shown.length > 0 && phone.active ? 1 : 0.3);

      shown.forEach((release) => release());
      await settled();
      expect(phone.level).toBe(0.3);
    }),
  );
});
