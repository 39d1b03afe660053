import '../support/withMaps';
import { haversineKm } from '@nearby/core';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { areaAround, MapPreview, MovablePinMap, PinsMap } from '@/components/map';
import { flatRing } from '@/components/map/web/flatRing';
import { tap } from '../support/actions';
import { mockMapbox, panMapTo, pointFeature, tapMapAt } from '../support/fakes/mapbox';
import { kmNorthOf, LISBON } from '../support/server';

const area = { center: LISBON, radiusKm: 25 };
const pinAt = (id: string, point = LISBON) => ({
  id,
  title: id,
  category: 'coffee' as const,
  ...point,
});
const center = () => mockMapbox.stop!.centerCoordinate;

it('switches telemetry off', () => {
  expect(mockMapbox).toMatchObject({ token: 'pk.test', telemetry: false });
});

it('opens a cluster until 30 activities at one point can each be tapped', async () => {
  const stacked = Array.from({ length: 30 }, (_, index) => pinAt(`Stacked ${index}`));
  const [onSelect, onMoved] = [jest.fn(), jest.fn()];
  const pins = [...stacked, pinAt('Far', kmNorthOf(LISBON, 20))];
  render(<PinsMap {...{ pins, area, onSelect, onMoved }} selectedId={null} />);
  expect(screen.getByRole('button', { name: 'Far, Coffee' })).toBeOnTheScreen();

  await tap('30 activities here');
  const points = screen
    .getAllByTestId('mapbox-marker')
    .map(({ props }) => ({ lon: props.coordinate[0], lat: props.coordinate[1] }));
  const gapsKm = points.flatMap((a, index) =>
    points.slice(index + 1).map((b) => haversineKm(a, b)),
  );
  expect(points).toHaveLength(30);
  // A 44-point pin covers 82 m at this zoom and latitude.
  expect(Math.min(...gapsKm)).toBeGreaterThan(0.082);
  await tap('Stacked 29, Coffee');
  expect(onSelect).toHaveBeenCalledWith('Stacked 29');
  expect(onMoved).not.toHaveBeenCalled();
});

it('reports a pan, and stays put when that area is handed back', () => {
  const onMoved = jest.fn();
  const props = { pins: [], selectedId: null, onSelect: jest.fn(), onMoved };
  render(<PinsMap {...props} area={area} />);
  act(() => panMapTo({ lat: -16.8, lon: 181 }));
  const [moved] = onMoved.mock.lastCall;
  expect(moved.center).toEqual({ lat: -16.8, lon: -179 });

  const before = mockMapbox.stop;
  screen.rerender(<PinsMap {...props} area={moved} />);
  expect(mockMapbox.stop).toBe(before);
  screen.rerender(<PinsMap {...props} area={area} />);
  expect(center()).toEqual([LISBON.lon, LISBON.lat]);
});

it('moves the pin by tap and by drag, and follows only a pin that was placed from outside', () => {
  function Picker({ chosen }: { chosen?: typeof LISBON }) {
    const [pin, setPin] = useState<typeof LISBON | null>(null);
    return <MovablePinMap pin={chosen ?? pin} area={area} onMove={setPin} style={{}} />;
  }
  const pin = () => screen.getByTestId('mapbox-annotation');
  render(<Picker />);
  act(() => tapMapAt({ lat: 38.7, lon: -9.2 }));
  expect(pin().props.coordinate).toEqual([-9.2, 38.7]);
  fireEvent(pin(), 'dragEnd', pointFeature({ lat: 38.8, lon: -9.1 }));
  expect(pin().props.coordinate).toEqual([-9.1, 38.8]);
  expect(center()).toEqual([LISBON.lon, LISBON.lat]);

  screen.rerender(<Picker chosen={{ lat: 41.15, lon: -8.61 }} />);
  expect(center()).toEqual([-8.61, 41.15]);
});

it('takes no gesture on a preview, and credits its sources in text', () => {
  render(<MapPreview point={LISBON} category="coffee" label="The square" />);
  expect(mockMapbox.props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
  expect(screen.getByText('© Mapbox © OpenStreetMap')).toBeOnTheScreen();
});

describe('across the 180th meridian', () => {
  it('frames and draws neighbours together', () => {
    const pins = [
      pinAt('West', { lat: -16.8, lon: 179.99 }),
      pinAt('East', { lat: -16.8, lon: -179.99 }),
    ];
    const around = areaAround(pins)!;
    expect(around.radiusKm).toBeLessThan(2);
    render(<PinsMap pins={pins} area={around} selectedId={null} onSelect={jest.fn()} />);
    expect(screen.getAllByRole('button', { name: /Coffee$/ })).toHaveLength(2);
  });

  it('keeps an island in one piece', () => {
    const island = [178, -179, -179, 178, 178].map((lon, index) => [lon, index]);
    expect(flatRing(island).map(([lon]) => lon)).toEqual([178, 181, 181, 178, 178]);
  });
});
