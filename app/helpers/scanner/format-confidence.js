/** Formats a `confidence` in 0..1 as a percentage that never claims certainty: it stays between "<1%" and "99%". */
export function formatConfidence(confidence) {
  return confidence < 0.01 ? '<1%' : `${Math.min(99, Math.round(confidence * 100))}%`;
}
