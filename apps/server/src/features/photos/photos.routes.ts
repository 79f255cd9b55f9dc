import { createPageSchema, idParamsSchema, idSchema, photoSchema } from '@semt/domain';

import { defineRoute, type Route } from '../../http/route';
import { consumeUploadedFile, PHOTO_UPLOAD } from './photo-upload';
import { uploadReviewPhoto } from './photos.service';
import { listVenuePhotos } from './place-photos.queries';
import { addVenuePhoto, removeVenuePhoto } from './venue-photos.service';

export const photoRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/photos',
    summary: 'Upload a JPEG, PNG or WebP image in the field "file", to attach to a review within 24 hours',
    access: 'user',
    upload: PHOTO_UPLOAD,
    status: 201,
    response: photoSchema,
    handle: ({ dependencies, user, request }) =>
      consumeUploadedFile(request, (filePath) => uploadReviewPhoto(dependencies, user.id, filePath)),
  }),
  defineRoute({
    method: 'get',
    path: '/staff/places/:id/photos',
    summary: "List all of the venue's own photos; the first is its cover",
    access: 'staff',
    params: idParamsSchema,
    response: createPageSchema(photoSchema),
    handle: async ({ dependencies, params }) => ({
      items: await listVenuePhotos(dependencies.pool, params.id),
      nextCursor: null,
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/staff/places/:id/photos',
    summary: 'Add a JPEG, PNG or WebP image in the field "file" to the venue\'s photos',
    access: 'staff',
    params: idParamsSchema,
    upload: PHOTO_UPLOAD,
    status: 201,
    response: photoSchema,
    handle: ({ dependencies, user, params, request }) =>
      consumeUploadedFile(request, (filePath) => addVenuePhoto(dependencies, user.id, params.id, filePath)),
  }),
  defineRoute({
    method: 'delete',
    path: '/staff/places/:id/photos/:photoId',
    summary: "Remove one of the venue's own photos",
    access: 'staff',
    params: idParamsSchema.extend({ photoId: idSchema }),
    handle: ({ dependencies, user, params }) => removeVenuePhoto(dependencies, user.id, params.id, params.photoId),
  }),
];
