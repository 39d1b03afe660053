// The host's position: read quietly for ranking if it is allowed, and asked for only on request.
import type { Point } from '@nearby/core';
import { useEffect, useRef, useState } from 'react';
import { askForLocation, findPosition, locationSettingsAction } from '@/device/location';
import { LOCATION_PROBLEMS, type Fix, type LocationProblem } from '@/device/locationAnswers';

export function useOwnPosition(onFound: (fix: Fix) => void) {
  const [position, setPosition] = useState<Point>();
  const [state, setState] = useState<'idle' | 'locating' | LocationProblem>('idle');
  const wanted = useRef(false);

  useEffect(() => {
    findPosition().then(
      (answer) => 'position' in answer && setPosition(answer.position),
      () => undefined,
    );
    return () => void (wanted.current = false);
  }, []);

  async function locate() {
    wanted.current = true;
    setState('locating');
    const answer = await askForLocation()
      .then(() => findPosition({ precise: true }))
      .catch(() => ({ problem: 'unavailable' as const }));
    if (!wanted.current) return;
    if ('problem' in answer) return setState(answer.problem);
    setState('idle');
    setPosition(answer.position);
    onFound(answer);
  }

  return {
    position,
    locating: state === 'locating',
    failure:
      state === 'idle' || state === 'locating'
        ? undefined
        : { message: LOCATION_PROBLEMS[state], action: locationSettingsAction(state) },
    locate: () => void locate(),
    /** A position that arrives after another choice must not move the pin. */
    abandon() {
      wanted.current = false;
      setState('idle');
    },
  };
}
