import { memo, useEffect, type ComponentType, type ReactNode } from 'react';
import { ErrorBoundary } from '../shell/error-boundary';
import { openWaitingLink } from '../shell/links';
import { installedFeatures } from '../shell/registry';
import { useCountUp } from './use-count-up';
import { useMayWork } from './use-drawn-ahead';

const MountedPart = memo(function MountedPart({ Part }: { Part: ComponentType }) {
  return (
    <ErrorBoundary fallback={() => null}>
      <Part />
    </ErrorBoundary>
  );
});

/** The features' background parts, which start one by one. */
export function MountedParts(): ReactNode {
  const parts = installedFeatures().flatMap(({ mounted = [] }) => mounted);
  const count = useCountUp(useMayWork() ? parts.length : 0);
  useEffect(openWaitingLink, []);
  return parts.slice(0, count).map((Part, index) => <MountedPart key={index} Part={Part} />);
}
