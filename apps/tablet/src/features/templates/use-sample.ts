import { currentQuestionSet, type Snapshot, type TestType } from '@airtest/domain';
import { completeTest, sampleOffice, scriptedActor } from '@airtest/domain/samples';
import { useMemo } from 'react';
import { useConsultancy, useQuestionSets } from '../../data';

/** Stands for the picture that ships with the app. */
export const SAMPLE_PHOTO = 'sample/photo.jpg';
const NO_REPORT = '00000000-0000-4000-8000-000000000000';

/** A made-up certificate of this type, with the consultancy's own details and questions. */
export function useSample(testType: TestType): Snapshot | undefined {
  const consultancy = useConsultancy();
  const questionSets = useQuestionSets();
  return useMemo(() => {
    if (!consultancy || !questionSets) return undefined;
    const actor = scriptedActor();
    const office = { ...sampleOffice(actor), consultancy };
    if (currentQuestionSet(questionSets, testType)) office.questionSets = questionSets;
    const test = completeTest(testType, {
      actor,
      office,
      picture: () => ({ file: SAMPLE_PHOTO, width: 480, height: 360 }),
    });
    const issue = {
      reportId: NO_REPORT,
      number: 'SAMPLE-0000-0000',
      issuedAt: actor.now().toISOString(),
      issuedBy: actor.userId,
      verifyUrl: consultancy.publicUrl && `${consultancy.publicUrl}/verify/${NO_REPORT}`,
    };
    return { ...test.snapshot(), issue };
  }, [consultancy, questionSets, testType]);
}
