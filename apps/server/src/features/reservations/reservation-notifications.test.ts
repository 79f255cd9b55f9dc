import { describe, expect, it, vi } from 'vitest';

import { createReservationFactories, requestReservation, setReservationStatus } from '../../../test/test-reservations';
import { startTestServer } from '../../../test/test-server';

const testServer = await startTestServer();
const { clock, mailer, createTestUser, createTestStaff, createTestDevice, runDueJobs, runMaintenance } = testServer;
const { createTestVenue, createPendingReservation, createConfirmedReservation } =
  createReservationFactories(testServer);

async function receiveTitles(device) {
  return (await device.receivePushes()).map(({ title }) => title);
}

async function receiveSubjects(staff) {
  await runDueJobs();
  return mailer.listMails(staff.email).map(({ subject }) => subject);
}

describe('pushes to the guest', () => {
  it('announces a confirmation without personal details', async () => {
    const { user, staff, reservation } = await createPendingReservation({ note: 'Doğum günü' });
    const device = await createTestDevice(user);

    await setReservationStatus(staff, reservation, 'confirmed');

    expect(await device.receivePushes()).toEqual([
      {
        title: 'Reservation confirmed',
        body: 'Moda Meyhanesi · Friday 8 January, 19:00',
        data: { reservationId: reservation.id },
      },
    ]);
  });

  it('names the evening for a slot after midnight, in Turkish', async () => {
    const { user, staff, reservation } = await createPendingReservation({ dateTime: '2027-01-08T21:30:00Z' });
    const device = await createTestDevice(user);
    await user.patch('/me').send({ locale: 'tr' });

    await setReservationStatus(staff, reservation, 'confirmed');

    expect(await device.receivePushes()).toMatchObject([
      { title: 'Rezervasyonun onaylandı', body: 'Moda Meyhanesi · 8 Ocak Cuma gecesi, 00:30' },
    ]);
  });

  it('sends each status change, in order', async () => {
    const { user, staff, reservation } = await createPendingReservation();
    const device = await createTestDevice(user);

    await setReservationStatus(staff, reservation, 'confirmed');
    await setReservationStatus(staff, reservation, 'cancelled', 'Su baskını');

    expect(await receiveTitles(device)).toEqual(['The venue cancelled your reservation', 'Reservation confirmed']);
  });

  it('holds a cancellation back until the confirmation before it has been retried', async () => {
    const { user, staff, reservation } = await createPendingReservation();
    const device = await createTestDevice(user);
    vi.spyOn(testServer.pushSenders.ios, 'sendPush').mockRejectedValueOnce(new Error('ECONNRESET'));
    await setReservationStatus(staff, reservation, 'confirmed');
    await runDueJobs();
    await setReservationStatus(staff, reservation, 'cancelled', 'Su baskını');
    await runDueJobs();

    await testServer.skipRetryDelays();

    expect(await receiveTitles(device)).toEqual(['The venue cancelled your reservation', 'Reservation confirmed']);
  });

  it('announces an unanswered request once, without a read', async () => {
    const { user } = await createPendingReservation();
    const device = await createTestDevice(user);
    clock.setTime('2027-01-08T19:00:00+03:00');

    await Promise.all([runMaintenance(), runMaintenance()]);

    expect(await receiveTitles(device)).toEqual(['The venue did not answer in time']);
  });

  it.each([
    ['15:59', []],
    ['16:00', ['Your reservation is coming up']],
    ['19:00', []],
  ])('sends one reminder from 3 hours before the start until the start: at %s', async (time, expectedTitles) => {
    const { user } = await createConfirmedReservation();
    const device = await createTestDevice(user);
    clock.setTime(`2027-01-08T${time}:00+03:00`);

    await Promise.all([runMaintenance(), runMaintenance()]);

    expect(await receiveTitles(device)).toEqual(expectedTitles);
  });

  it('sends no reminder for a cancelled reservation', async () => {
    const { user, reservation } = await createConfirmedReservation();
    const device = await createTestDevice(user);
    await user.post(`/reservations/${reservation.id}/cancel`);
    clock.setTime('2027-01-08T16:00:00+03:00');

    await runMaintenance();

    expect(await receiveTitles(device)).toEqual(['Reservation cancelled']);
  });

  it.each([
    ['reservationUpdates', ['Your reservation is coming up']],
    ['reservationReminders', ['Reservation confirmed']],
  ])('respects %s=false', async (setting, expectedTitles) => {
    const { user, staff, reservation } = await createPendingReservation();
    const device = await createTestDevice(user);
    await user
      .patch('/me')
      .send({ notificationSettings: { [setting]: false } })
      .expect(200);

    await setReservationStatus(staff, reservation, 'confirmed');
    clock.setTime('2027-01-08T16:00:00+03:00');
    await runMaintenance();

    expect(await receiveTitles(device)).toEqual(expectedTitles);
  });
});

describe("mail to the venue's staff", () => {
  const REQUEST_SUBJECT = 'New reservation request: Friday 8 January, 19:00 · 4 people';
  const CANCELLATION_SUBJECT = 'Reservation cancelled: Friday 8 January, 19:00 · 4 people';

  it('tells each staff member once about a request that is retried', async () => {
    const { venue, staff } = await createTestVenue();
    const colleague = await createTestStaff(venue);
    const user = await createTestUser();

    await requestReservation(user, venue).set('Idempotency-Key', 'key-1');
    await requestReservation(user, venue).set('Idempotency-Key', 'key-1');

    expect(await receiveSubjects(staff)).toEqual([REQUEST_SUBJECT]);
    expect(await receiveSubjects(colleague)).toEqual([REQUEST_SUBJECT]);
  });

  it("announces the guest's cancellation", async () => {
    const { user, staff, reservation } = await createPendingReservation();

    await user.post(`/reservations/${reservation.id}/cancel`);

    expect(await receiveSubjects(staff)).toEqual([CANCELLATION_SUBJECT, REQUEST_SUBJECT]);
  });

  it("announces a cancellation when the guest's account is deleted", async () => {
    const { user, staff } = await createConfirmedReservation();

    await user.delete('/me').expect(204);

    expect(await receiveSubjects(staff)).toEqual([CANCELLATION_SUBJECT, REQUEST_SUBJECT]);
  });
});
