import { userSchema, type Page, type PlaceSummary, type UpdateUserBody, type User } from '@semt/domain';

import { httpClient } from '@/lib/api/http-client';

import { placePageSchema } from './places.service';

export type PlaceListName = 'favourites' | 'visited' | 'disliked-places';

export async function getUser(): Promise<User> {
  const { data } = await httpClient.get('/me');
  return userSchema.parse(data);
}

export async function updateUser(body: UpdateUserBody): Promise<User> {
  const { data } = await httpClient.patch('/me', body);
  return userSchema.parse(data);
}

export async function deleteUser(): Promise<void> {
  await httpClient.delete('/me');
}

export async function listUserPlaces(listName: PlaceListName, cursor: string | undefined): Promise<Page<PlaceSummary>> {
  const { data } = await httpClient.get(`/me/${listName}`, { params: { cursor } });
  return placePageSchema.parse(data);
}

/** `entry` is a place id, a `kind:value` string for `disliked-tags`, or a user id for `blocked-users`. */
export async function setListEntry(
  listName: PlaceListName | 'disliked-tags' | 'blocked-users',
  entry: string,
  isListed: boolean,
): Promise<void> {
  await httpClient.request({
    method: isListed ? 'put' : 'delete',
    url: `/me/${listName}/${encodeURIComponent(entry)}`,
  });
}
