import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { memo, type ReactElement } from 'react';
import { useLinkOpener } from '../../../state/hooks/useServices';
import type { Project } from '../../../utils/model/project';
import { createEmailUrl, createPhoneUrl } from '../../../utils/projects/contactUrls';
import { useDialogs } from '../../dialogs/useDialogs';
import { Button } from '../../ui/Button';
import { FillRow } from '../../ui/FillRow';

export const CustomerLinks = memo(function CustomerLinks({
  phone,
  email,
}: Pick<Project, 'phone' | 'email'>): ReactElement | null {
  const linkOpener = useLinkOpener();
  const { reportFailure } = useDialogs();
  const phoneUrl = createPhoneUrl(phone);
  if (!phoneUrl && email === '') return null;
  return (
    <FillRow>
      {phoneUrl && (
        <Button
          label={phone}
          accessibilityLabel={`Call ${phone}`}
          icon={Phone}
          variant="outlined"
          isCompact
          onPress={() =>
            reportFailure(linkOpener.openUrl(phoneUrl), 'This device has no app for calls.')
          }
        />
      )}
      {email !== '' && (
        <Button
          label={phoneUrl ? 'E-mail' : email}
          accessibilityLabel={`E-mail ${email}`}
          icon={Mail}
          variant="outlined"
          isCompact
          onPress={() =>
            reportFailure(
              linkOpener.openUrl(createEmailUrl(email)),
              'This device has no e-mail app.',
            )
          }
        />
      )}
    </FillRow>
  );
});
