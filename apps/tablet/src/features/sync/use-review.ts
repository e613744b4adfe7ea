import type { Review } from '@airtest/sync/api';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery, useWorkspace } from '../../data';
import { useRefetchAfterSync } from './use-sync-status';

/** What the server has raised with admins, asked for again after each sync. An analyst asks for nothing. */
export function useReview(): UseQueryResult<Review> {
  const admin = useWorkspace().user.role === 'admin';
  const review = useApiQuery<Review>(admin ? '/api/sync/review' : null);
  useRefetchAfterSync(review);
  return review;
}
