// Generated from backend/openapi.json by `npm run generate`. Do not edit.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Report whether the database is reachable */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send a one-time code for sign-in, a phone change or account deletion */
        post: operations["requestCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a one-time code for a session token */
        post: operations["verifyCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke the current session */
        post: operations["logOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete the account and all its records */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        /** Update the profile and account settings */
        patch: operations["updateAccount"];
        trace?: never;
    };
    "/account/push-token": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set the current session's push token */
        put: operations["setPushToken"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/phone": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Move the account to a phone number, with the code sent to that number */
        put: operations["changePhone"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the signed-in devices */
        get: operations["listSessions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/sessions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Sign a device out */
        delete: operations["revokeSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/push": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Apply queued changes */
        post: operations["pushChanges"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/pull": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the changes after a cursor */
        get: operations["pullChanges"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/discovery/salt": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the salt for phone hashes */
        get: operations["getDiscoverySalt"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/discovery/match": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Find the hashes that belong to discoverable members */
        post: operations["matchPhoneHashes"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/links": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ask the member with a friend's phone number to link */
        post: operations["createLinkRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/links/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Cancel a sent link request */
        delete: operations["cancelLinkRequest"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/links/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept a received link request */
        post: operations["acceptLinkRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/links/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline a received link request */
        post: operations["declineLinkRequest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/friends/{id}/link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** End the link with a friend */
        delete: operations["unlinkFriend"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the blocked members */
        get: operations["listBlocks"];
        put?: never;
        /** Block a member, which ends any link and declines any request */
        post: operations["blockMember"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/blocks/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Unblock the member with this user id */
        delete: operations["unblockMember"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/gestures": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send a gesture to a linked friend */
        post: operations["sendGesture"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/borrowings/{id}/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm an incoming proposal */
        post: operations["confirmBorrowing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/borrowings/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Decline an incoming proposal */
        post: operations["declineBorrowing"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** @description Holds no content: the app pulls the record and builds the notification from it. */
        PushPayload: {
            type: components["schemas"]["MemberEventType"];
            /** Format: uuid */
            id: string;
        };
        /** @enum {string} */
        MemberEventType: "gesture:new" | "link:request" | "link:accepted" | "borrowing:proposed" | "borrowing:updated" | "loveRec:shared";
        ErrorResponse: {
            error: components["schemas"]["ErrorBody"];
        };
        ErrorBody: {
            code: components["schemas"]["ErrorCode"];
            message: string;
            details?: {
                field: string;
                reason: string;
            }[];
            /** @description Set when code is wrong_code. */
            remainingAttempts?: number;
        };
        /** @enum {string} */
        ErrorCode: "validation_failed" | "payload_too_large" | "unauthorized" | "not_found" | "rate_limited" | "service_unavailable" | "internal_error" | "wrong_code" | "code_expired" | "too_many_attempts" | "country_not_supported" | "sms_unavailable" | "phone_in_use" | "clock_skew" | "friend_deleted" | "friend_not_found" | "field_not_writable" | "account_limit_reached" | "discovery_limit_reached" | "gesture_limit_reached" | "already_linked" | "member_blocked" | "not_linked" | "not_pending" | "version_conflict";
        CodeResponse: {
            resendAfterSeconds: number;
            expiresInSeconds: number;
        };
        CodeRequest: {
            phone: string;
        };
        VerifyResponse: {
            sessionToken: string;
            user: components["schemas"]["User"];
        };
        User: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            deletedAt?: null;
            phone: string;
            /** @description null until profile setup is complete. */
            displayName: string | null;
            /** Format: date */
            birthday: string | null;
            shareBirthday: boolean;
            isDiscoverable: boolean;
            /**
             * Format: date
             * @description The date on which reach-out reminders resume.
             */
            remindersPausedUntil: string | null;
            /** Format: date-time */
            createdAt: string;
        };
        VerifyRequest: {
            phone: string;
            code: string;
            deviceName: string;
        };
        AccountUpdate: {
            /** Format: date */
            birthday?: string | null;
            shareBirthday?: boolean;
            isDiscoverable?: boolean;
            /**
             * Format: date
             * @description The date on which reach-out reminders resume.
             */
            remindersPausedUntil?: string | null;
            displayName?: string;
        };
        PushTokenRequest: {
            pushToken: string;
        };
        PhoneChangeRequest: {
            phone: string;
            code: string;
        };
        SessionList: {
            sessions: components["schemas"]["Session"][];
        };
        Session: {
            /** Format: uuid */
            id: string;
            deviceName: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            lastUsedAt: string;
            isCurrent: boolean;
        };
        AccountDeletionRequest: {
            code: string;
        };
        PushResponse: {
            results: components["schemas"]["PushResult"][];
            /** Format: date-time */
            serverTime: string;
        };
        PushResult: {
            /** @description null when the change has no string id. */
            id: string | null;
            /** @enum {string} */
            outcome: "applied" | "superseded" | "rejected";
            record?: components["schemas"]["Friend"] | components["schemas"]["Connect"] | components["schemas"]["SpecialDate"] | components["schemas"]["Borrowing"] | components["schemas"]["LoveRec"] | components["schemas"]["Tombstone"];
            error?: components["schemas"]["ErrorBody"];
        };
        Friend: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            deletedAt?: null;
            name: string;
            /** @default null */
            phone: string | null;
            intervalDays: number;
            /** @default false */
            showZodiac: boolean;
            /** Format: date */
            createdDate: string;
            /** @default true */
            isReachOutEnabled: boolean;
            /**
             * Format: date
             * @default null
             */
            dueDateOverride: string | null;
            /**
             * Format: date-time
             * @default null
             */
            archivedAt: string | null;
            /** @default null */
            linkedBirthdayLeadDays: 0 | 1 | 3 | 7 | 14 | null;
            phoneHash: string | null;
            /** Format: uuid */
            linkedUserId: string | null;
            /** Format: date */
            linkedBirthday: string | null;
        };
        Connect: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            deletedAt?: null;
            /** Format: uuid */
            friendId: string;
            /** Format: date-time */
            at: string;
            /** Format: date */
            localDate: string;
            /** @enum {string} */
            type: "call" | "message" | "meet" | "other";
            /** @default null */
            mood: number | null;
            /** @default  */
            note: string;
        };
        SpecialDate: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            deletedAt?: null;
            /** Format: uuid */
            friendId: string;
            /** @enum {string} */
            kind: "birthday" | "friendiversary" | "other";
            /** @default  */
            label: string;
            month: number;
            day: number;
            /** @default null */
            year: number | null;
            leadDays: 0 | 1 | 3 | 7 | 14;
        };
        Borrowing: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            deletedAt?: null;
            /** Format: uuid */
            friendId: string;
            /** @enum {string} */
            direction: "lent" | "borrowed";
            /** @enum {string} */
            kind: "money" | "item";
            /** @default null */
            amountMinor: number | null;
            /** @default null */
            currency: string | null;
            /** @default null */
            itemName: string | null;
            /** @default  */
            note: string;
            /** Format: date */
            date: string;
            /**
             * Format: date
             * @default null
             */
            dueDate: string | null;
            /** @enum {string} */
            status: "open" | "returned";
            /**
             * Format: uuid
             * @default null
             */
            sharedWithUserId: string | null;
            /** Format: uuid */
            sharedId: string | null;
            isIncoming: boolean;
            syncState: components["schemas"]["SyncState"];
        };
        /** @enum {string} */
        SyncState: "local" | "proposed" | "confirmed" | "declined" | "unlinked";
        /** @description Sharing needs no confirmation: both copies of a shared record have syncState confirmed. */
        LoveRec: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            deletedAt?: null;
            /** Format: uuid */
            friendId: string;
            /** @enum {string} */
            type: "love" | "rec";
            /** @enum {string} */
            about: "me" | "friend";
            title: string;
            /** @enum {string} */
            category: "book" | "film" | "music" | "place" | "other";
            /** @default  */
            note: string;
            /** @enum {string} */
            direction: "given" | "received";
            /** @enum {string} */
            status: "new" | "tried" | "liked";
            /**
             * Format: uuid
             * @default null
             */
            sharedWithUserId: string | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: uuid */
            sharedId: string | null;
            isIncoming: boolean;
            syncState: components["schemas"]["SyncState"];
        };
        Tombstone: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            deletedAt: string;
            /** @description Server-owned. The name of a deleted friend, while copies of shared records refer to that friend. */
            name?: string;
        };
        PushRequest: {
            changes: components["schemas"]["PushChange"][];
        };
        PushChange: {
            /** @enum {string} */
            entity: "friend";
            record: {
                /** Format: uuid */
                id: string;
                /** Format: date-time */
                updatedAt: string;
                deletedAt?: null;
                name: string;
                /** @default null */
                phone: string | null;
                intervalDays: number;
                /** @default false */
                showZodiac: boolean;
                /** Format: date */
                createdDate: string;
                /** @default true */
                isReachOutEnabled: boolean;
                /**
                 * Format: date
                 * @default null
                 */
                dueDateOverride: string | null;
                /**
                 * Format: date-time
                 * @default null
                 */
                archivedAt: string | null;
                /** @default null */
                linkedBirthdayLeadDays: 0 | 1 | 3 | 7 | 14 | null;
            } | components["schemas"]["Tombstone"];
            /** @description The fields that the edit changed. Default: all. */
            changedFields?: string[];
        } | {
            /** @enum {string} */
            entity: "connect";
            record: components["schemas"]["Connect"] | components["schemas"]["Tombstone"];
            /** @description The fields that the edit changed. Default: all. */
            changedFields?: string[];
        } | {
            /** @enum {string} */
            entity: "specialDate";
            record: components["schemas"]["SpecialDate"] | components["schemas"]["Tombstone"];
            /** @description The fields that the edit changed. Default: all. */
            changedFields?: string[];
        } | {
            /** @enum {string} */
            entity: "borrowing";
            record: {
                /** Format: uuid */
                id: string;
                /** Format: date-time */
                updatedAt: string;
                deletedAt?: null;
                /** Format: uuid */
                friendId: string;
                /** @enum {string} */
                direction: "lent" | "borrowed";
                /** @enum {string} */
                kind: "money" | "item";
                /** @default null */
                amountMinor: number | null;
                /** @default null */
                currency: string | null;
                /** @default null */
                itemName: string | null;
                /** @default  */
                note: string;
                /** Format: date */
                date: string;
                /**
                 * Format: date
                 * @default null
                 */
                dueDate: string | null;
                /** @enum {string} */
                status: "open" | "returned";
                /**
                 * Format: uuid
                 * @default null
                 */
                sharedWithUserId: string | null;
            } | components["schemas"]["Tombstone"];
            /** @description The fields that the edit changed. Default: all. */
            changedFields?: string[];
        } | {
            /** @enum {string} */
            entity: "loveRec";
            record: {
                /** Format: uuid */
                id: string;
                /** Format: date-time */
                updatedAt: string;
                deletedAt?: null;
                /** Format: uuid */
                friendId: string;
                /** @enum {string} */
                type: "love" | "rec";
                /** @enum {string} */
                about: "me" | "friend";
                title: string;
                /** @enum {string} */
                category: "book" | "film" | "music" | "place" | "other";
                /** @default  */
                note: string;
                /** @enum {string} */
                direction: "given" | "received";
                /** @enum {string} */
                status: "new" | "tried" | "liked";
                /**
                 * Format: uuid
                 * @default null
                 */
                sharedWithUserId: string | null;
                /** Format: date-time */
                createdAt: string;
            } | components["schemas"]["Tombstone"];
            /** @description The fields that the edit changed. Default: all. */
            changedFields?: string[];
        };
        PullResponse: {
            changes: components["schemas"]["PulledChange"][];
            cursor: string;
            hasMore: boolean;
            /** Format: date-time */
            serverTime: string;
        };
        PulledChange: {
            /** @enum {string} */
            entity: "user";
            record: components["schemas"]["User"] | components["schemas"]["Tombstone"];
        } | {
            /** @enum {string} */
            entity: "friend";
            record: components["schemas"]["Friend"] | components["schemas"]["Tombstone"];
        } | {
            /** @enum {string} */
            entity: "connect";
            record: components["schemas"]["Connect"] | components["schemas"]["Tombstone"];
        } | {
            /** @enum {string} */
            entity: "specialDate";
            record: components["schemas"]["SpecialDate"] | components["schemas"]["Tombstone"];
        } | {
            /** @enum {string} */
            entity: "borrowing";
            record: components["schemas"]["Borrowing"] | components["schemas"]["Tombstone"];
        } | {
            /** @enum {string} */
            entity: "loveRec";
            record: components["schemas"]["LoveRec"] | components["schemas"]["Tombstone"];
        } | {
            /** @enum {string} */
            entity: "linkRequest";
            record: components["schemas"]["LinkRequest"] | components["schemas"]["Tombstone"];
        } | {
            /** @enum {string} */
            entity: "gesture";
            record: components["schemas"]["Gesture"] | components["schemas"]["Tombstone"];
        } | {
            /** @enum {string} */
            entity: "inboxNotification";
            record: components["schemas"]["InboxNotification"] | components["schemas"]["Tombstone"];
        };
        /** @description Sender and recipient each own a copy with the same id. */
        LinkRequest: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            deletedAt?: null;
            /** Format: uuid */
            fromUserId: string;
            /** Format: uuid */
            toUserId: string;
            /**
             * Format: uuid
             * @description Set only on the sender's copy.
             */
            fromFriendId: string | null;
            fromDisplayName: string;
            fromPhone: string;
            /**
             * @description The sender's copy stays pending after a decline or block.
             * @enum {string}
             */
            status: "pending" | "accepted" | "declined";
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            expiresAt: string;
        };
        /** @description Only the recipient pulls a gesture. */
        Gesture: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            deletedAt?: null;
            /** Format: uuid */
            fromUserId: string;
            /** Format: uuid */
            toUserId: string;
            /**
             * Format: uuid
             * @description The recipient's friend record of the sender.
             */
            friendId: string;
            kind: components["schemas"]["GestureKind"];
            /** Format: date-time */
            sentAt: string;
        };
        /** @enum {string} */
        GestureKind: "hug" | "love_surge" | "thinking_of_you";
        /** @description terms is set for every borrowing kind and previousTerms for borrowing_edited, both from the recipient's side. */
        InboxNotification: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            updatedAt: string;
            deletedAt?: null;
            /** @enum {string} */
            kind: "link_accepted" | "borrowing_confirmed" | "borrowing_declined" | "borrowing_edited" | "borrowing_returned" | "borrowing_reopened" | "borrowing_deleted" | "love_rec_shared";
            /** Format: uuid */
            fromUserId: string;
            /**
             * Format: uuid
             * @description The recipient's friend record of the member who acted.
             */
            friendId: string;
            /**
             * Format: uuid
             * @description The recipient's copy of the borrowing or loveRec.
             */
            recordId: string | null;
            /** @description Set for love_rec_shared. */
            title: string | null;
            terms: components["schemas"]["BorrowingTerms"] | null;
            previousTerms: components["schemas"]["BorrowingTerms"] | null;
            /** Format: date-time */
            createdAt: string;
        };
        BorrowingTerms: {
            /** @enum {string} */
            direction: "lent" | "borrowed";
            /** @enum {string} */
            kind: "money" | "item";
            /** @default null */
            amountMinor: number | null;
            /** @default null */
            currency: string | null;
            /** @default null */
            itemName: string | null;
            /** @default  */
            note: string;
            /** Format: date */
            date: string;
            /**
             * Format: date
             * @default null
             */
            dueDate: string | null;
            /** @enum {string} */
            status: "open" | "returned";
        };
        SaltResponse: {
            salt: string;
        };
        MatchResponse: {
            matchedPhoneHashes: string[];
        };
        MatchRequest: {
            phoneHashes: string[];
        };
        LinkCreation: {
            /** Format: uuid */
            friendId: string;
            /** @description Lifts the caller's block of that member. Without it, a request to a blocked member fails with member_blocked. */
            shouldUnblock?: boolean;
        };
        LinkAcceptance: {
            /** Format: uuid */
            friendId?: string;
            /**
             * Format: date
             * @description The recipient's calendar date, used as createdDate of a new friend record. Default: the UTC date.
             */
            localDate?: string;
        };
        BlockList: {
            blocks: components["schemas"]["Block"][];
        };
        Block: {
            /** Format: uuid */
            userId: string;
            /** @description The name that the caller knew when blocking. */
            displayName: string;
            /** Format: date-time */
            createdAt: string;
        };
        BlockCreation: {
            /**
             * Format: uuid
             * @description A linked friend, or the sender of a link request.
             */
            userId: string;
        };
        GestureCreation: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            friendId: string;
            kind: components["schemas"]["GestureKind"];
        };
        BorrowingConfirmation: {
            /**
             * Format: date-time
             * @description The version that the member saw.
             */
            updatedAt: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    requestCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CodeResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verifyCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VerifyResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    logOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountDeletionRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    updateAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountUpdate"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    setPushToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushTokenRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    changePhone: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PhoneChangeRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listSessions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    revokeSession: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    pushChanges: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PushResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    pullChanges: {
        parameters: {
            query?: {
                since?: string;
                limit?: number;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PullResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    getDiscoverySalt: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SaltResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    matchPhoneHashes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MatchRequest"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["MatchResponse"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    createLinkRequest: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LinkCreation"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LinkRequest"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    cancelLinkRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    acceptLinkRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LinkAcceptance"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    declineLinkRequest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unlinkFriend: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    listBlocks: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BlockList"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    blockMember: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BlockCreation"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    unblockMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sendGesture: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GestureCreation"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    confirmBorrowing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BorrowingConfirmation"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    declineBorrowing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": Record<string, never>;
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
