// The open streams of one instance, indexed by ride and by user.
import type { RideStream } from './ride-stream.js';

type StreamIndex = Map<string, RideStream[]>;

function addToIndex(index: StreamIndex, key: string, stream: RideStream): void {
  index.set(key, [...(index.get(key) ?? []), stream]);
}

function removeFromIndex(
  index: StreamIndex,
  key: string,
  stream: RideStream
): void {
  const streams = index.get(key)?.filter(other => other !== stream) ?? [];
  if (streams.length > 0) {
    index.set(key, streams);
  } else {
    index.delete(key);
  }
}

export class RideStreamRegistry {
  private readonly streamsByRideId: StreamIndex = new Map();
  private readonly streamsByUserId: StreamIndex = new Map();

  addStream(stream: RideStream): void {
    addToIndex(this.streamsByRideId, stream.rideId, stream);
    addToIndex(this.streamsByUserId, stream.session.userId, stream);
  }

  removeStream(stream: RideStream): void {
    removeFromIndex(this.streamsByRideId, stream.rideId, stream);
    removeFromIndex(this.streamsByUserId, stream.session.userId, stream);
  }

  listRideStreams(rideId: string): RideStream[] {
    return this.streamsByRideId.get(rideId) ?? [];
  }

  listAllStreams(): RideStream[] {
    return [...this.streamsByRideId.values()].flat();
  }

  countUserStreams(userId: string): number {
    return this.streamsByUserId.get(userId)?.length ?? 0;
  }
}
