import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Place } from '../../../contract/showtimes';
import { coarsen } from '../../modules/showtimes/coarsen';
import { useRuntime } from '../useRuntime';

export interface PlaceChoice {
  place: Place | null;
  isLocating: boolean;
  chooseCity(city: string): void;
  chooseDeviceLocation(): void;
}

/** Where to look for cinemas: near the device if it will say, or in a typed city. */
export function usePlace(): PlaceChoice {
  const { location } = useRuntime().services;
  const [city, setCity] = useState('');
  const position = useMutation({
    mutationFn: () => location.locate().then(exact => exact && coarsen(exact)),
  });

  const locate = position.mutate;
  useEffect(() => locate(), [locate]);

  return {
    place: city ? { city } : (position.data ?? null),
    isLocating: position.isIdle || position.isPending,
    chooseCity: typed => setCity(typed.trim()),
    chooseDeviceLocation() {
      setCity('');
      locate();
    },
  };
}
