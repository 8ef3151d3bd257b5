import { View } from 'react-native';

import { formatDate } from '@/shared/lib/formatDate';
import { ActionList } from '@/shared/ui/lists/ActionList';
import { RadioRow } from '@/shared/ui/lists/RadioRow';
import { Section } from '@/shared/ui/Section';

import { type DateOrder, parseDateCell } from '../lib/dateCells';

interface AnswerProps<Value> {
  value: null | Value;
  onChange: (value: Value) => void;
}

interface QuestionProps<Value> extends AnswerProps<Value> {
  question: string;
  options: { value: Value; title: string; subtitle: string }[];
}

function Question<Value extends number | string>({
  question,
  options,
  value,
  onChange,
}: QuestionProps<Value>) {
  return (
    <Section title={question}>
      <View role="radiogroup" aria-label={question}>
        <ActionList>
          {options.map((option) => (
            <RadioRow
              key={option.value}
              title={option.title}
              subtitle={option.subtitle}
              isSelected={option.value === value}
              onSelect={() => onChange(option.value)}
            />
          ))}
        </ActionList>
      </View>
    </Section>
  );
}

export function DateOrderQuestion({
  cell,
  ...answerProps
}: AnswerProps<DateOrder> & { cell: string }) {
  const createOption = (value: DateOrder, subtitle: string) => {
    const date = parseDateCell(cell, value);
    return { value, subtitle, title: date === null ? cell : formatDate(date) };
  };
  const options = [
    createOption('monthFirst', 'The month comes first'),
    createOption('dayFirst', 'The day comes first'),
  ];
  return <Question question={`Which day is ${cell}?`} options={options} {...answerProps} />;
}

const CEU_OPTIONS = [
  { value: 1, title: '1 hour', subtitle: 'A two-hour course is listed as 2' },
  { value: 10, title: '10 hours', subtitle: 'A two-hour course is listed as 0.2' },
];

export function CeuQuestion(answerProps: AnswerProps<number>) {
  return (
    <Question question="How long is one CEU in your file?" options={CEU_OPTIONS} {...answerProps} />
  );
}
