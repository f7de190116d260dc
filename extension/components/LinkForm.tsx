import { useState, type FC } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../src/components/Button';
import Field from '../../src/components/Field';
import Notice from '../../src/components/Notice';
import SwitchRow from '../../src/components/SwitchRow';
import Text from '../../src/components/Text';
import type { LinkProblem, Unlinked } from '../account/connection';
import { useRequest } from '../hooks/useRequest';
import { accountChannel } from '../messaging/accountChannel';

interface LinkFormProps {
    standing: Unlinked;
}

const LinkForm: FC<LinkFormProps> = ({ standing: { ending, ownEvents } }) => {
    const { t } = useTranslation('companion');
    const [code, setCode] = useState('');
    // After an earlier link, the pauses since may be that person's.
    const [keepOwnEvents, setKeepOwnEvents] = useState(ending === null);
    const [refusal, setRefusal] = useState<LinkProblem | null>(null);
    const { run, busy, failed } = useRequest();
    const problem = failed ? 'failed' : refusal;

    const type = (text: string) => {
        setCode(text);
        setRefusal(null);
    };
    const submit = () => run(() => accountChannel.ask('link', { code, keepOwnEvents }).then(setRefusal));

    return (
        <>
            {ending && <Notice text={t(`link.ending.${ending}`)} />}
            <Text color="muted">{t('link.how')}</Text>
            <Field
                label={t('link.code')}
                placeholder={t('link.placeholder')}
                value={code}
                error={problem && !busy ? t(`link.problem.${problem}`) : null}
                autoFocus
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                blurOnSubmit={false}
                onChangeText={type}
                onSubmitEditing={submit}
            />
            {ownEvents > 0 && (
                <SwitchRow
                    title={t('link.keep', { count: ownEvents })}
                    detail={t('link.keepDetail')}
                    value={keepOwnEvents}
                    onChange={setKeepOwnEvents}
                />
            )}
            <Button label={t('link.submit')} busy={busy} onPress={submit} />
            <Text variant="caption">{t('link.shares')}</Text>
        </>
    );
};

export default LinkForm;
