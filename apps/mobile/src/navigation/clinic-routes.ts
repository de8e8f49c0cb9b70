/** The screens that only staff have. */
export type ClinicParams = {
  Patient: { id: string };
  Thread: { id: string };
  Invite: { role: 'nurse' } | undefined;
  ClinicSettings: undefined;
  NewQuestionnaire: undefined;
  Library: undefined;
  NewArticle: undefined;
  Staff: undefined;
  SignInPolicy: undefined;
  DataRequests: undefined;
  Audit: { patientId?: string; actorId?: string } | undefined;
  OnCall: undefined;
  ImportPatients: undefined;
  ImportResults: undefined;
  Report: undefined;
  ApiKeys: undefined;
  Update: { id: string };
  Triggers: { patient?: string } | undefined;
  Protocols: undefined;
  Protocol: { id: string };
};
