import { router } from 'expo-router';

/** Goes back, or to Home from a screen that a link opened with nothing beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

/** The path of a place in the app, and of its shared link on the server. */
export function getPlacePath(placeId: string): string {
  return `/place/${placeId}`;
}

export function openPlace(placeId: string): void {
  router.navigate(getPlacePath(placeId));
}

export function getReservationPath(reservationId: string): string {
  return `/reservations/${reservationId}`;
}

export function openCampaign(campaignId: string): void {
  router.navigate(`/campaigns/${campaignId}`);
}

export function getCodePath(codeId: string): string {
  return `/codes/${codeId}`;
}

export function openCode(codeId: string): void {
  router.navigate(getCodePath(codeId));
}
