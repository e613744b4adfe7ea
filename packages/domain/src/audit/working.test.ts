import { expect, test } from 'vitest';
import { Scenario } from '../samples';
import { workingOf } from '.';

const workings = (scenario: Scenario) => {
  const snapshot = scenario.snapshot();
  return snapshot.results.slides.map((result) => workingOf(snapshot, result));
};

test("check 3: the working shows the specification's sum with the sample's figures", () => {
  const scenario = new Scenario('reassurance').setUp();
  scenario.sample({ fibres: '10', fields: '100' }, { flowLpm: '2' });
  scenario.slide({ kind: 'fieldBlank' });
  expect(workings(scenario)).toEqual([
    [
      'Volume = (2 + 2) ÷ 2 × 60 = 120 l',
      'Calculated = 1000 × 10 × 22.0² ÷ (120 × 100 × 100²) = 0.040 f/ml',
      'Limit = 0.010 × 96000 ÷ (120 × 100), rounded up and at least 0.010 = 0.080 f/ml',
    ],
    [],
  ]);
});

test("a pool's working adds its filters, and credits at most 200 fields of each", () => {
  const scenario = new Scenario('reassurance').setUp();
  scenario.sample({ fibres: '3', fields: '250' }, { minutes: 30 });
  scenario.sample({ fibres: '4.5' }, { minutes: 30 });
  scenario.content = { ...scenario.content, slides: scenario.content.slides.map((slide) => ({ ...slide, pool: 'A' })) };
  expect(workings(scenario)[0].slice(1)).toEqual([
    'Calculated = 1000 × (3 + 4.5) × 22.0² ÷ ((240 × 250 + 240 × 200) × 100²) = 0.003 f/ml',
    'Limit = 0.010 × 96000 ÷ ((240 × 200 + 240 × 200)), rounded up and at least 0.010 = 0.010 f/ml',
  ]);
});
