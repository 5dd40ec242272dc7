/**
 * Converts the model's output to calibrated probabilities with a temperature-scaled softmax.
 * @param {ArrayLike<number>} logits One per label.
 * @param {{ labels: string[], calibration: { temperature: number } }} metadata
 * @returns {Map<string, number>} Probability by label; the values sum to 1.
 */
export function computeProbabilities(logits, { labels, calibration }) {
  if (logits.length !== labels.length) {
    throw new RangeError(`logits must hold ${labels.length} values, one per label, got ${logits.length}`);
  }
  const values = Array.from(logits);
  const invalidIndex = values.findIndex(value => !Number.isFinite(value));
  if (invalidIndex !== -1) {
    throw new RangeError(`logits[${invalidIndex}] must be finite, got ${values[invalidIndex]}`);
  }

  const maxLogit = Math.max(...values);
  const exponentials = values.map(value => Math.exp((value - maxLogit) / calibration.temperature));
  const exponentialSum = exponentials.reduce((sum, value) => sum + value, 0);
  return new Map(labels.map((label, index) => [label, exponentials[index] / exponentialSum]));
}
