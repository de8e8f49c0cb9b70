import { FINDING_NAMES, type Measurement } from '@ivf/domain/monitoring/records';
import type { Answer, Assignment, Question } from '@ivf/domain/questionnaires/records';
import { responsesOf } from '@ivf/domain/questionnaires/responses';
import type {
  Observation,
  QuestionnaireResponse,
  QuestionnaireResponseItemAnswer,
} from '@medplum/fhirtypes';
import type { ReadRevision } from '../../questionnaires/reading';
import { coded, loincOf, quantity, to, unlessEmpty } from './codes';

const CATEGORIES = 'http://terminology.hl7.org/CodeSystem/observation-category';

export function observationOf(patientId: string, measurement: Measurement): Observation {
  const { id, cycleId, date, finding, recordedAt } = measurement;
  const scanned = 'sizes' in finding || finding.kind === 'lining';
  const name = FINDING_NAMES[finding.kind];
  const value: Pick<Observation, 'code' | 'valueInteger' | 'valueQuantity' | 'component'> =
    'sizes' in finding
      ? {
          code: { text: name },
          valueInteger: finding.sizes.length,
          component: unlessEmpty(
            finding.sizes.map((size) => ({
              code: { text: 'Follicle diameter' },
              valueQuantity: quantity(size, 'mm'),
            })),
          ),
        }
      : {
          code: coded('http://loinc.org', loincOf(finding), name),
          valueQuantity: {
            ...quantity(finding.value, finding.unit),
            comparator: finding.comparator ?? undefined,
          },
        };
  return {
    resourceType: 'Observation',
    id,
    status: 'final',
    category: [coded(CATEGORIES, scanned ? 'imaging' : 'laboratory')],
    subject: to(patientId),
    basedOn: [to(cycleId)],
    effectiveDateTime: date,
    issued: recordedAt,
    ...value,
  };
}

function answerOf({ type, unit }: Question, answer: Answer): QuestionnaireResponseItemAnswer {
  if (typeof answer === 'boolean') return { valueBoolean: answer };
  if (typeof answer === 'string') return { valueString: answer };
  if (unit) return { valueQuantity: quantity(answer, unit) };
  return type === 'scale' && Number.isInteger(answer)
    ? { valueInteger: answer }
    : { valueDecimal: answer };
}

/** One response for each day answered, as she last left it and by the questions that she read. It keeps the id of her first try. */
export function questionnaireResponses(
  patientId: string,
  assignment: Assignment,
  hers: readonly ReadRevision[],
): QuestionnaireResponse[] {
  const { title, cycleId } = assignment;
  const revisions = hers.filter(({ assignmentId }) => assignmentId === assignment.id);
  return responsesOf(revisions).map(({ date, revisions: tries }) => {
    const [first, last = first] = [tries[0], tries.at(-1)];
    const answers = new Map(Object.entries(last.answers));
    const item = last.questions.map((question) => {
      const answer = answers.get(question.id) ?? '';
      return {
        linkId: question.id,
        text: question.text,
        answer: answer === '' ? undefined : [answerOf(question, answer)],
      };
    });
    return {
      resourceType: 'QuestionnaireResponse',
      id: first.clientId,
      status: tries.length > 1 ? 'amended' : 'completed',
      subject: to(patientId),
      source: to(patientId),
      basedOn: [to(cycleId)],
      authored: last.receivedAt,
      item: [{ linkId: assignment.id, text: date ? `${title}, ${date}` : title, item }],
    };
  });
}
