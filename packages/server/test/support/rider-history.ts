// Builds a rider who has every kind of personal data that the server stores.
export const DEVICE = { pushToken: 'installation-token', platform: 'android' };
export const SAVED_PLACE = {
  label: 'Dentist',
  address: 'Erlenweg 17',
  lat: 48.503217,
  lng: 11.504321,
};
export const RATING = { stars: 4, comment: 'Quiet and on time' };

export async function completeRide(system, rideId) {
  for (const type of [
    'assign_vehicle',
    'confirm_boarding',
    'complete_dropoff',
  ]) {
    await system.sendRideEvent(rideId, type);
  }
}

export async function createRiderWithHistory(system) {
  const rider = await system.createRider();
  await rider
    .patch('/me')
    .send({ mobilityNeeds: { walkingSpeed: 'slow' } })
    .expect(200);
  await rider.put('/devices').send(DEVICE).expect(204);
  await rider.post('/saved-places').send(SAVED_PLACE).expect(201);
  const { id: rideId } = await rider.bookRide({ walkingSpeed: 'slow' });
  await completeRide(system, rideId);
  await rider.post(`/rides/${rideId}/rating`).send(RATING).expect(201);
  return { rider, ride: await rider.getRide(rideId) };
}
