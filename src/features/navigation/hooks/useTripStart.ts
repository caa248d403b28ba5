import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Trip } from '../../../shared/api/types';
import { useLocationPermission } from '../../../shared/hooks/useLocationPermission';
import { acceptDisclaimer, beginGuidance, findStartRequirement } from '../guidance/beginGuidance';

interface TripStart {
  isLocationDenied: boolean;
  isDisclaimerVisible: boolean;
  isStarting: boolean;
  error: Error | null;
  requestStart: () => void;
  confirmDisclaimer: () => void;
  cancelDisclaimer: () => void;
}

/** The steps from Go to guidance: the Paywall, the signage disclaimer and the location permission. */
export function useTripStart(trip: Trip): TripStart {
  const navigation = useNavigation();
  const { permission, requestPermission } = useLocationPermission();
  const [requirement, setRequirement] = useState<ReturnType<typeof findStartRequirement>>(null);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const start = useMutation({
    mutationFn: async () => {
      abortController.current = new AbortController();
      const { signal } = abortController.current;
      if ((await requestPermission()) === 'granted') {
        await beginGuidance(trip.id, signal);
      }
    },
  });

  const requestStart = (): void => {
    const nextRequirement = findStartRequirement(trip);
    setRequirement(nextRequirement);
    if (nextRequirement === 'pro') {
      navigation.navigate('Paywall');
    } else if (nextRequirement === null) {
      start.mutate();
    }
  };

  const resumeAfterPaywall = useEffectEvent(() => {
    setRequirement(null);
    if (requirement === 'pro' && findStartRequirement(trip) !== 'pro') {
      requestStart();
    }
  });
  useEffect(() => navigation.addListener('focus', () => resumeAfterPaywall()), [navigation]);

  return {
    isLocationDenied: permission === 'denied',
    isDisclaimerVisible: requirement === 'disclaimer',
    isStarting: start.isPending,
    error: start.error,
    requestStart,
    confirmDisclaimer: () => {
      setRequirement(null);
      acceptDisclaimer(trip.id);
      start.mutate();
    },
    cancelDisclaimer: () => setRequirement(null),
  };
}
