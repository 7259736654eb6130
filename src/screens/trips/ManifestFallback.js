import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/SkeletonList';

/** The screen to show while `manifest`, a result of useManifest, holds no trip. */
export function ManifestFallback({ title, manifest, skeletonShape }) {
  return (
    <Screen title={title}>
      {manifest.error && !manifest.isLoading ? (
        <ErrorState error={manifest.error} onRetry={manifest.refetch} />
      ) : (
        <SkeletonList shape={skeletonShape} />
      )}
    </Screen>
  );
}
