import { useEffect, useState } from 'react';
import { useServices } from '../services';
import { MovementTracker } from '@/kinematics';

const SHOW_EVERY_MS = 100;

/** The cord's position and the measured sample rate (0 until known), as recording would see them. */
export function useCordReading(): { positionMm: number; rateHz: number } {
  const { link } = useServices();
  const [positionMm, setPositionMm] = useState(0);
  const [rateHz, setRateHz] = useState(0);

  useEffect(() => {
    const tracker = new MovementTracker(() => {});
    const stopFrames = link.onFrame((bytes, direction) => tracker.feed(bytes, direction));
    const stopBreaks = link.onBreak(() => tracker.interrupt());
    const timer = setInterval(() => {
      setPositionMm(Math.round(tracker.positionM * 1000));
      setRateHz(Math.round(tracker.sampleRateHz));
    }, SHOW_EVERY_MS);
    return () => {
      stopFrames();
      stopBreaks();
      clearInterval(timer);
    };
  }, [link]);

  return { positionMm, rateHz };
}
