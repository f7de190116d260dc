import type { ComponentType } from 'react';
import type { Account, Provider } from '../core/account/account';
import type { Server } from '../core/sync/protocol';
import type { BillingService } from './billing';

/** Proof of who someone is. The phone is not signed in until it is kept, so one that is dropped changes nothing. */
export interface Login {
    account: Account;
    isFirst: boolean;
    server: Server;
    keep(): Promise<void>;
    /** Withdraws the app from the person's Apple Account. Only a login made with Apple has it. */
    revoke?(): Promise<void>;
}

/** The sign-in calls reject with a `SignInError` where they know the cause. */
export interface AuthService {
    providers: readonly Provider[];
    sendLink(email: string): Promise<void>;
    signInWithLink(email: string, link: string): Promise<Login>;
    /** Null if the person backs out. */
    signInWith(provider: Provider): Promise<Login | null>;
    /** Calls under the kept login, and only while that is this account's. */
    serverFor(accountId: string): Server;
    forget(): Promise<void>;
}

export interface NetworkService {
    onReconnect(listener: () => void): void;
}

export interface AppleButtonProps {
    label: string;
    scheme: 'dark' | 'light';
    radius: number;
    onPress: () => void;
}

export interface AccountServices {
    /** Null when accounts are not set up. */
    auth: AuthService | null;
    /** Null when purchases are unavailable. */
    billing: BillingService | null;
    network: NetworkService;
    AppleButton: ComponentType<AppleButtonProps>;
}
