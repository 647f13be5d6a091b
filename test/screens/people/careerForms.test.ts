import { experienceFormSchema, getExperienceFormValues } from '../../../src/screens/people/careerForms';

const experience = {
  position: 'Associate',
  organization: 'Iyer & Sethi',
  startDate: '2015-07-01',
  endDate: '2020-02-01',
};
const formValues = getExperienceFormValues({ id: 'entry-1', ...experience });

it('converts unedited form values back to the same experience', () => {
  expect(experienceFormSchema.parse(formValues)).toEqual(experience);
});

it('ignores the end of a current position', () => {
  expect(experienceFormSchema.parse({ ...formValues, isCurrent: true, endYear: '1' }).endDate).toBeNull();
});

it.each([
  [{ endYear: '2015' }, 'endYear'],
  [{ endMonth: '' }, 'endMonth'],
  [{ startYear: '15' }, 'startYear'],
])('reports %j under %s', (change, expectedField) => {
  expect(experienceFormSchema.safeParse({ ...formValues, ...change }).error.issues).toMatchObject([
    { path: [expectedField] },
  ]);
});
