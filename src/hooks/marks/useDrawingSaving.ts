import { useTranslation } from 'react-i18next';

import { saveDrawing } from '../../services/profileService';
import { showToast } from '../../stores/toastStore';
import { type Action, useAction } from '../useAction';
import { useSession } from '../useSession';

export function useDrawingSaving(onSaved: () => void): Action<string> {
  const { t } = useTranslation();
  const { user } = useSession();
  return useAction((drawing: string) => saveDrawing(user.id, drawing), {
    onSuccess(_output, drawing) {
      showToast(t(drawing ? 'marks.drawing.saved' : 'marks.drawing.removed'));
      onSaved();
    },
  });
}
