import { expect, test } from 'vitest';
import { checkSummary, runCalculationCheck } from './check';
import { SAMPLE_CASES } from './sample-cases';

const disagreeing = ({ groups }) => groups.flatMap(({ cases }) => cases).filter(({ agrees }) => !agrees);

test('the code agrees with every worked case', () => {
  const check = runCalculationCheck();
  expect(disagreeing(check)).toEqual([]);
  expect(checkSummary(check)).toBe('All 43 cases agree');
});

test('a result that differs in one digit is shown as a disagreement, with both figures', () => {
  const [first] = SAMPLE_CASES;
  const check = runCalculationCheck([{ ...first, expected: { ...first.expected, calculated: '0.041' } }]);
  const both = {
    expected: expect.stringContaining('calculated 0.041'),
    found: expect.stringContaining('calculated 0.040'),
  };
  expect(disagreeing(check)).toMatchObject([both, both]);
  expect(checkSummary(check)).toBe('2 of 13 cases do not agree');
});
