import type { FC } from 'react';
import { DAY } from '../../../src/core/days/units';
import { PRO_STATUSES } from '../../../src/core/records/vocabulary';
import { useAppDispatch, useAppSelector } from '../../../src/hooks/useAppStore';
import { storedEntitlement } from '../../../src/store/account/state';
import { selectEntitlement } from '../../../src/store/selectors';
import { Choice, Group } from '../controls/parts';

const AccountControls: FC = () => {
    const dispatch = useAppDispatch();
    return (
        <Group title="Account">
            <Choice
                label="Entitlement"
                options={PRO_STATUSES}
                value={useAppSelector(selectEntitlement).proStatus}
                onChange={proStatus => {
                    const active = proStatus === 'active';
                    const proExpiresAt = Date.now() + (active ? 30 : -2) * DAY;
                    void dispatch(storedEntitlement.update(() => ({ proStatus, proExpiresAt, willRenew: active })));
                }}
            />
        </Group>
    );
};

export default AccountControls;
