import { type } from 'arktype';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { templateFor } from '../issue/context';
import { DEFAULT_TEMPLATE, TEMPLATE_LIMITS } from '../records/template';
import { completeTest, sampleOffice, scriptedActor } from '../samples';
import { Template } from '../schemas/template';
import { addBox, changeBox, checkedTemplate, chooseTemplate, newForm, newHouseStyle, removeBox, replacePaper } from '.';

const file = `branding/${'a'.repeat(64)}.pdf`;
const A4 = { w: 595.28, h: 841.89 };
const FORM = newForm('AT-7', 'leak', { file, pages: [A4, A4] });
const BOX = { item: 'client', page: 0, x: 10, y: 10, w: 100, h: 20 };

const problem = (template: unknown) => {
  const result = Template(template);
  return result instanceof type.errors ? result.summary : undefined;
};

describe('a template', () => {
  it.each([DEFAULT_TEMPLATE, newHouseStyle(), FORM])('starts valid: $kind', (template) => {
    expect(problem(checkedTemplate({ ...template, accreditationMark: undefined }))).toBeUndefined();
  });

  it.each([' #AABBCC ', 'aabbcc', '#abc'])('takes the colour %j', (colour) => {
    expect(checkedTemplate({ ...DEFAULT_TEMPLATE, colour }).colour).toBe('#aabbcc');
  });

  it.each([
    [{ name: ' ' }, 'name'],
    [{ colour: 'teal' }, 'colour'],
    [{ marginsMm: { ...newHouseStyle().marginsMm, left: 41 } }, 'marginsMm'],
    [{ marginsMm: { ...newHouseStyle().marginsMm, top: NaN } }, 'marginsMm'],
  ])('is refused with %j, by the form and by the server', (change, field) => {
    const template = { ...newHouseStyle(), ...change };
    expect(() => checkedTemplate(template)).toThrow(expect.objectContaining({ field }));
    expect(problem(template)).toContain(field);
  });

  it("may name only files that every analyst's tablet can fetch", () => {
    expect(problem({ ...FORM, file: file.replace('branding', 'users') })).toContain('file');
  });
});

describe('choosing templates', () => {
  const templates = ['a', 'b'].map((id) => ({ ...DEFAULT_TEMPLATE, id, name: id }));
  const choose = (consultancy, ...choice: [string | undefined, 'leak'?]) => ({
    id: 'c',
    ...chooseTemplate(consultancy, ...choice)[0].data,
  });

  it("uses a test type's own, then the default, then the standard one", () => {
    const both = choose(choose({ id: 'c' }, 'a'), 'b', 'leak');
    const used = (consultancy) =>
      (['leak', 'dcu'] as const).map((testType) => templateFor(consultancy, templates, testType).name);
    expect(used(both)).toEqual(['b', 'a']);
    expect(used(choose(both, undefined, 'leak'))).toEqual(['a', 'a']);
    expect(used(choose(both, undefined))).toEqual(['b', 'Standard']);
  });

  it('leaves a finalised certificate with the template and branding that it was issued with', async () => {
    const office = { ...sampleOffice(scriptedActor(), { templateId: 'a' }), templates: structuredClone(templates) };
    const { snapshot } = await completeTest('leak', { office }).finalise();
    Object.assign(office.templates[0], { layout: 'boxed' });
    Object.assign(office.consultancy, { name: 'Renamed' });
    expect(snapshot).toMatchObject({
      template: { name: 'a', layout: 'modern' },
      consultancy: { name: 'Sample Consultancy Ltd' },
    });
  });
});

describe('boxes on a form', () => {
  it('stay inside their page and valid, however they are dragged', () => {
    const anywhere = fc.double({ min: -2000, max: 2000, noNaN: true });
    const change = fc.record({ x: anywhere, y: anywhere, w: anywhere, h: anywhere }, { requiredKeys: [] });
    const property = fc.property(fc.array(change), (changes) => {
      const dragged = changes.reduce(
        (form, each) => changeBox(form, 0, { ...each, tickWhen: undefined }),
        addBox(FORM, BOX),
      );
      const { x, y, w, h } = dragged.placements[0];
      expect(x + w).toBeLessThanOrEqual(A4.w);
      expect(y + h).toBeLessThanOrEqual(A4.h);
      expect(problem(dragged)).toBeUndefined();
    });
    fc.assert(property, { seed: 1 });
  });

  it('are kept by a new issue of the form, on the pages that it still has', () => {
    const form = addBox(addBox(FORM, { ...BOX, y: 800 }), { ...BOX, page: 1 });
    expect(replacePaper(form, { file, pages: [{ w: 595, h: 420 }] }).placements).toEqual([{ ...BOX, y: 400 }]);
  });

  it('are limited in number', () => {
    const full = { ...FORM, placements: Array(TEMPLATE_LIMITS.placements).fill(BOX) };
    expect(() => addBox(full, BOX)).toThrow('500 boxes');
    expect(addBox(removeBox(full, 0), BOX).placements).toHaveLength(500);
  });
});
