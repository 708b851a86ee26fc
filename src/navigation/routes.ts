import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { DedicationField, EditTarget } from '@/domain/blockers';
import type { Applicant } from '@/domain/request';

type RequestParams = { requestId: string };

export type RootStackParams = {
  Requests: undefined;
  NewRequest: undefined;
  About: undefined;
  Overview: RequestParams;
  RequestType: RequestParams;
  ParkPicker: RequestParams;
  ParkDetail: RequestParams & { parkId: string; field?: 'preferredLocation' };
  Applicant: RequestParams & { field?: keyof Applicant };
  Dedication: RequestParams & { field?: DedicationField };
  Signature: RequestParams;
  Checklist: RequestParams;
  Export: RequestParams & { isPdfMissing?: boolean };
  Preview: RequestParams;
  NextSteps: RequestParams;
  CopyAnswers: RequestParams;
};

type RouteName = keyof RootStackParams;
type Route = { [Name in RouteName]: [Name, RootStackParams[Name]] }[RouteName];

export type RootNavigation = StackNavigationProp<RootStackParams>;
export type ScreenProps<Name extends RouteName> = StackScreenProps<RootStackParams, Name>;

export function getEditRoute(requestId: string, target: EditTarget): Route {
  switch (target.section) {
    case 'type':
      return ['RequestType', { requestId }];
    case 'parks':
      return target.parkId
        ? ['ParkDetail', { requestId, parkId: target.parkId }]
        : ['ParkPicker', { requestId }];
    case 'applicant':
      return ['Applicant', { requestId, field: target.field }];
    case 'dedication':
      return ['Dedication', { requestId, field: target.field }];
    case 'signature':
      return ['Signature', { requestId }];
  }
}
