import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useLocale } from '../../../state/hooks/useServices';
import { joinDetails } from '../../../utils/format/formatList';
import type { QuoteSnapshot } from '../../../utils/model/quoteSnapshot';
import type { AcceptanceDraft } from '../../../utils/quotes/acceptanceDraft';
import { formatOptionAmounts } from '../../../utils/quotes/formatOptionAmounts';
import { FieldFrame } from '../../forms/FieldFrame';
import { Column } from '../../ui/Column';
import { RadioCard } from '../../ui/RadioCard';
import { Text } from '../../ui/Text';

export function OptionField({ snapshot }: { snapshot: QuoteSnapshot }): ReactElement {
  const locale = useLocale();
  const { field, fieldState } = useController<AcceptanceDraft, 'optionIndex'>({
    name: 'optionIndex',
  });

  return (
    <FieldFrame
      label={snapshot.options.length > 1 ? 'Choose one option' : undefined}
      errorMessage={fieldState.error?.message}
      isFocused={fieldState.invalid}
    >
      <Column role="radiogroup" aria-label="Option" gap="sm">
        {snapshot.options.map((option, index) => {
          const { total, payments } = formatOptionAmounts(option, snapshot, locale);
          const paymentTexts = payments.map(({ label, amount }) => `${label} ${amount}`);
          return (
            <RadioCard
              key={index}
              label={joinDetails([option.name, total, ...paymentTexts])}
              isSelected={field.value === index}
              onPress={() => field.onChange(index)}
            >
              <Text>{option.name}</Text>
              <Text variant="title">{total}</Text>
              {paymentTexts.map((text) => (
                <Text key={text} variant="caption">
                  {text}
                </Text>
              ))}
            </RadioCard>
          );
        })}
      </Column>
    </FieldFrame>
  );
}
