import type { Review } from '@semt/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, ListGroup, ListRow } from '@/components/ui';
import { useGuardedAction } from '@/hooks/use-guarded-action';

import { BlockForm } from './block-form';
import { DeleteReviewDialog } from './delete-review-dialog';
import { ReportForm } from './report-form';

type ReviewAction = 'menu' | 'report' | 'block' | 'delete';
export type OpenReviewAction = (action: ReviewAction, review: Review) => void;

/** One sheet or dialog for all the reviews of a screen, which renders `overlay`. */
export function useReviewActions(): { openAction: OpenReviewAction; overlay: ReactNode } {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<{ action: ReviewAction; review: Review } | null>(null);
  const setGuardedSelection = useGuardedAction('review-action', setSelection);
  const closeOverlay = (): void => setSelection(null);

  function openAction(action: ReviewAction, review: Review): void {
    if (action === 'menu') {
      setSelection({ action, review });
    } else {
      // An open sheet would cover the sign-in screen or the offline toast.
      closeOverlay();
      setGuardedSelection({ action, review });
    }
  }

  function renderOverlay(action: ReviewAction, review: Review): ReactNode {
    if (action === 'delete') {
      return <DeleteReviewDialog review={review} onClose={closeOverlay} />;
    }
    // The steps share one sheet, because iOS cannot present a modal while it dismisses another.
    return (
      <BottomSheet isVisible title={t(`reviews.${action}.title`)} onClose={closeOverlay}>
        {action === 'menu' && (
          <ListGroup>
            <ListRow
              icon="flag-outline"
              title={t('reviews.report.title')}
              onPress={() => openAction('report', review)}
            />
            <ListRow icon="ban-outline" title={t('reviews.block.title')} onPress={() => openAction('block', review)} />
          </ListGroup>
        )}
        {action === 'report' && <ReportForm reviewId={review.id} onDone={closeOverlay} />}
        {action === 'block' && <BlockForm review={review} onDone={closeOverlay} />}
      </BottomSheet>
    );
  }

  return { openAction, overlay: selection && renderOverlay(selection.action, selection.review) };
}
