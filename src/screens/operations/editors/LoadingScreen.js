import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { SkeletonList } from '../../../components/SkeletonList';
import { ClosePaneButton } from './ClosePaneButton';

/** Stands in for a screen until `query` has loaded its record, and offers Retry when it fails. */
export function LoadingScreen({ title, query }) {
  const { error, isFetching, refetch } = query;
  return (
    <Screen title={title} actions={<ClosePaneButton />} layout="form">
      {error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />}
    </Screen>
  );
}
