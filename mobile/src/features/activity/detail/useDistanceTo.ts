// How far a place is from the device. It never asks for permission, and is silent without it.
import { haversineKm, type Point } from '@nearby/core';
import { useDevicePosition } from '@/device/useDevicePosition';

export function useDistanceTo(place: Point) {
  const { position } = useDevicePosition();
  return position && haversineKm(position, place);
}
