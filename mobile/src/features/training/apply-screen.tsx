import { newBookingSchema, type Program, type ProgramQuestion, trainingApi } from '@sonbit/contract/training';
import { createAnswerSchema } from '@sonbit/contract/training-rules';
import { useQueryClient } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { FormLoader } from '@/components/form-loader';
import { FormScreen } from '@/components/form-screen';
import { Column } from '@/components/layout';
import { SelectField } from '@/components/select-field';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { invalidateEndpoints } from '@/lib/api/query-keys';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { useApiQuery } from '@/lib/api/use-api-query';
import { showCreateResult } from '@/lib/create-result';
import { joinCaption } from '@/lib/format';
import { useClientId } from '@/lib/use-client-id';
import { useZodForm } from '@/lib/use-zod-form';
import { canApplyForSession, describeAvailability } from './availability';
import { OverlapWarning } from './overlap-warning';
import { cacheBooking, SEAT_READS } from './queries';
import { useTrainingFormatter } from './use-training-formatter';

interface FormValues<Answer> {
  sessionId: string;
  answers: Record<string, Answer>;
}
type FormInput = FormValues<string | undefined>;
type FormOutput = FormValues<string>;

function createFormSchema(questions: ProgramQuestion[]): z.ZodType<FormOutput, FormInput> {
  const answerSchemas = Object.fromEntries(
    questions.map((question) => [question.id, createAnswerSchema(question)]),
  );
  return z.object({ sessionId: newBookingSchema.shape.sessionId, answers: z.object(answerSchemas) });
}

interface QuestionFieldProps {
  control: Control<FormInput, unknown, FormOutput>;
  question: ProgramQuestion;
}

function QuestionField({
  control,
  question: { id, text, options, required },
}: QuestionFieldProps): ReactNode {
  const { t } = useTranslation();
  const label = required ? text : t('training.apply.optional', { question: text });
  if (!options) return <TextField control={control} name={`answers.${id}`} label={label} multiline />;
  const choices = options.map((option) => ({ value: option, label: option }));
  if (!required) choices.push({ value: '', label: t('training.apply.noAnswer') });
  return (
    <SelectField control={control} name={`answers.${id}`} label={label} variant="list" options={choices} />
  );
}

function ApplyForm({
  program,
  initialSessionId,
}: {
  program: Program;
  initialSessionId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatSessionDates, formatSessionTimes, formatCost } = useTrainingFormatter();
  const queryClient = useQueryClient();
  const id = useClientId();
  const sessions = program.sessions.filter(canApplyForSession);
  const onlySession = sessions.length === 1 ? sessions[0] : undefined;
  const initialSession = initialSessionId
    ? sessions.find((session) => session.id === initialSessionId)
    : onlySession;
  const { control, handleSubmit, formState } = useZodForm(createFormSchema(program.questions), {
    sessionId: initialSession?.id,
    answers: Object.fromEntries(program.questions.map((question) => [question.id, ''])),
  });
  const selectedId = useWatch({ control, name: 'sessionId' });
  const selectedSession = sessions.find((session) => session.id === selectedId);
  const createBooking = useApiMutation(trainingApi.createBooking, {
    invalidates: SEAT_READS,
    hasInlineError: true,
    onSuccess(booking, { body }) {
      cacheBooking(queryClient, booking);
      const storedAnswers = Object.fromEntries(
        booking.answers.map(({ questionId, answer }) => [questionId, answer]),
      );
      showCreateResult({
        sentFields: { ...body.answers, sessionId: body.sessionId },
        storedFields: { ...storedAnswers, sessionId: booking.sessionId },
        successMessage: t('training.apply.sent'),
        mismatchMessage: t('training.apply.sentBeforeEdit'),
      });
    },
  });

  function submitBooking(values: FormOutput): void {
    // A refused answer can mean that the questions have changed.
    const onError = (): unknown => invalidateEndpoints(queryClient, [trainingApi.getProgram]);
    createBooking.mutate({ body: { ...values, id, programId: program.id } }, { onError });
  }

  if (sessions.length === 0 && createBooking.isIdle) return <Redirect href={`/programs/${program.id}`} />;
  const sessionOptions = sessions.map((session) => ({
    value: session.id,
    label: formatSessionDates(session),
    caption: joinCaption(
      formatSessionTimes(session),
      session.venueName,
      describeAvailability(session, t).label,
    ),
  }));
  return (
    <FormScreen
      title={t('training.apply.title')}
      parentHref={`/programs/${program.id}`}
      submitLabel={t('training.apply.submit')}
      onSubmit={handleSubmit(submitBooking)}
      mutation={createBooking}
      successHref={`/bookings/${id}`}
      isDirty={Boolean(formState.dirtyFields.answers)}
    >
      <Card>
        <Column gap="xs">
          <Text variant="section">{program.title}</Text>
          <Text variant="caption">{selectedSession?.venueName ?? program.venueName}</Text>
          <Text variant="strong" color="primary">
            {formatCost(program.costKrw)}
          </Text>
        </Column>
      </Card>
      <Banner icon={Info} message={t('training.apply.noCharge')} />
      <SelectField
        control={control}
        name="sessionId"
        label={t('training.apply.session')}
        variant="list"
        options={sessionOptions}
      />
      {selectedSession && <OverlapWarning session={selectedSession} />}
      {program.questions.map((question) => (
        <QuestionField key={question.id} control={control} question={question} />
      ))}
    </FormScreen>
  );
}

export function ApplyScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, session } = useLocalSearchParams<{ id: string; session?: string }>();
  const programQuery = useApiQuery(trainingApi.getProgram, { params: { id } });
  return (
    <FormLoader title={t('training.apply.title')} parentHref="/training" query={programQuery}>
      {(program) => <ApplyForm program={program} initialSessionId={session} />}
    </FormLoader>
  );
}
