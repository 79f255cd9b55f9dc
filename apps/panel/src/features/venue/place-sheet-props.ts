import type { StaffPlace } from '@semt/domain';

export interface PlaceSheetProps {
  place: StaffPlace;
  onClose(): void;
}
