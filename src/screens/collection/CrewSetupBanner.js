import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {selectUser} from '../../store/slices/session';

/** Returns `{title, message}` when the crew has no driver or no tanker, otherwise null. */
export function useCrewSetupProblem() {
  const {t} = useTranslation();
  const user = useSelector(selectUser);
  if (user.role === 'assistant' && !user.linkedDriver) {
    return {title: t('crew.noDriverTitle'), message: t('crew.noDriverMessage')};
  }
  return user.tanker
    ? null
    : {title: t('crew.noTankerTitle'), message: t('crew.noTankerMessage')};
}

export function CrewSetupBanner() {
  const problem = useCrewSetupProblem();
  return problem && <Banner tone="warning" {...problem} />;
}
