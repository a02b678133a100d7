import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTheme } from '../theme/useTheme';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = {
  /** Names the contents, as in "More: notes". */
  summary: string;
  /** An error in one of these fields opens the section. */
  fieldNames: string[];
  isInitiallyOpen?: boolean;
  children: ReactNode;
};

export function MoreSection({
  summary,
  fieldNames,
  isInitiallyOpen = false,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { errors } = useFormState();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (!isOpen && fieldNames.some((name) => name in errors)) setIsOpen(true);
  const Icon = isOpen ? ChevronUp : ChevronDown;
  return (
    <>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)}>
        <Row isSpread>
          <Text variant="bodyStrong" color="primary">{`More: ${summary}`}</Text>
          <Icon size={20} color={colors.primary} />
        </Row>
      </Touchable>
      {isOpen && children}
    </>
  );
}
