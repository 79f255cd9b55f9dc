import { calculateReviewPoints } from '@semt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Column, Row, Text } from '@/components/ui';
import type { DraftPhoto } from '@/store/review-draft-store';
import { MAX_PINNED_FONT_SCALE } from '@/theme/text-scale';

import { TermsNotice } from './terms-notice';

interface PostFooterProps {
  photos: DraftPhoto[];
  isVerified: boolean;
  isPosting: boolean;
  isDisabled: boolean;
  errorMessage: string | null;
  onPost: () => void;
}

export function PostFooter({
  photos,
  isVerified,
  isPosting,
  isDisabled,
  errorMessage,
  onPost,
}: PostFooterProps): ReactNode {
  const { t } = useTranslation();
  const uploadIndex = photos.findIndex(({ photoId }) => !photoId);

  return (
    <>
      {errorMessage !== null && <Banner tone="error" icon="alert-circle-outline" message={errorMessage} />}
      {isPosting && uploadIndex !== -1 && (
        <Banner
          icon="cloud-upload-outline"
          message={t('reviewEditor.photos.uploading', { position: uploadIndex + 1, total: photos.length })}
        />
      )}
      <Row wrap gap="md">
        <Column gap="xxs" accessible>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {t('reviewEditor.earnings.label')}
          </Text>
          <Text variant="heading" color="accent" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {t('reviewEditor.earnings.points', { points: calculateReviewPoints(isVerified) })}
          </Text>
        </Column>
        <Button
          label={t('reviewEditor.post')}
          isLoading={isPosting}
          isDisabled={isDisabled}
          style={styles.button}
          onPress={onPost}
        />
      </Row>
      <TermsNotice />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
