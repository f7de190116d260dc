import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, type FC } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectSignInStep } from '../../store/account/selectors';
import { cancelSignIn } from '../../store/account/signIn';

/** An emailed link can arrive over any screen. This brings the sign-in into view, and puts it away afterwards. */
const AccountPrompts: FC = () => {
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const stage = useAppSelector(state => state.settings.stage);
    const { name } = useAppSelector(selectSignInStep);
    const phase = name === 'idle' || name === 'done' ? name : 'underWay';

    const show = useEffectEvent(() => {
        const top = navigation.getState()?.routes.at(-1)?.name;
        if (top !== 'SignIn' && (top !== 'Start' || stage !== 'welcome')) {
            navigation.navigate('SignIn');
        }
    });
    const putAway = useEffectEvent(() => {
        navigation.dispatch(state => {
            const routes = state.routes.filter(route => route.name !== 'SignIn');
            return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
        });
        dispatch(cancelSignIn);
    });

    useEffect(() => {
        if (phase === 'underWay') {
            show();
        } else if (phase === 'done') {
            putAway();
        }
    }, [phase]);
    return null;
};

export default AccountPrompts;
