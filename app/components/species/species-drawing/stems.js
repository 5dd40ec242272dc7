import { createLines, createPatch, createSolid } from './parts';

// The origin of these parts is the centre of the cap's rim; the ground is at y = 46.

export const STOUT_STEM = [
  createSolid('stem', 'M-11 3Q0-1 11 3C12 14 20 24 19 36Q18 47 0 47T-19 36C-20 24-12 14-11 3Z'),
  createLines('stemNet', 1, 'M-9 7 14 30M-11 14 9 34M-13 22 0 35M0 6 12 18M9 7-14 30M11 14-9 34M13 22 0 35M0 6-12 18'),
  createPatch('shade', 'M-11 3Q0-1 11 3C12 14 20 24 19 36Q18 46 6 47C16 38 8 20 6 9L-12 8Z')
];

export const STEM = [
  createSolid('stem', 'M-7 3Q0 0 7 3C6 18 8 30 10 41Q10 47 0 47T-9 41C-9 28-8 16-7 3Z'),
  createPatch('stain', 'M-8.5 34Q0 28 8.5 33L10 41Q10 47 0 47T-9 41Z'),
  createLines('stemScales', 1.6, 'M-4 12v2M2 14v2M-2 19v3M4 22v2M-5 25v3M1 27v3M5 32v3M-3 33v3M2 38v3M-6 39v2'),
  createLines('stemFibres', 1.5, 'M-4 17-5 39M0 13V42M3.5 20 5 39'),
  createLines('stemGrains', 1.6, 'M-4 11h.1M1 10h.1M4 14h.1M-1 15h.1M-4 19h.1M2 20h.1'),
  createLines('stemBands', 1.6, 'M-6 23l4-2 4 2 3-2M-7 29l5-2 4 2 4-2M-7 35l5-2 4 2 5-2M-7 41l5-2 5 2 4-2'),
  createPatch('shade', 'M-7 3Q0 0 7 3C6 18 8 30 10 41Q10 46 4 47C6 34 3 20 3 8L-7 7Z'),
  createSolid('ring', 'M-7.5 12Q0 14 7 12L12 20Q8 23 4 21Q0 24-4 21Q-8 23-12 20Z'),
  createSolid('bulb', 'M-9 35Q0 38 9 35C19 41 15 49 0 49S-19 41-9 35Z'),
  createSolid('volva', 'M-16 29-7 36-1 31 6 37 17 29C19 42 14 49 0 49S-18 42-16 29Z')
];
