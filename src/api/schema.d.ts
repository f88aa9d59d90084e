export interface paths {
  "/health": {
    get: { parameters: { query?: never }; requestBody?: never; responses: { 204: { content?: never } } };
  };
  "/service-info": {
    get: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["ServiceInfo"] } } } };
  };
  "/auth/otp/request": {
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {contact:string} } }; responses: { 200: { content: { "application/json": components["schemas"]["OtpDelivery"] } } } };
  };
  "/auth/otp/verify": {
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {contact:string,code:string,deviceName?:string|null} } }; responses: { 200: { content: { "application/json": components["schemas"]["SignIn"] } } } };
  };
  "/auth/session": {
    get: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["SessionInfo"] } } } };
  };
  "/auth/register": {
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": components["schemas"]["Registration"] } }; responses: { 200: { content: { "application/json": components["schemas"]["Me"] } } } };
  };
  "/auth/unlock": {
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {pin:string} } }; responses: { 204: { content?: never } } };
  };
  "/auth/sign-out": {
    post: { parameters: { query?: never }; requestBody?: never; responses: { 204: { content?: never } } };
  };
  "/me": {
    get: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["Me"] } } } };
    patch: { parameters: { query?: never }; requestBody: { content: { "application/json": {locale:components["schemas"]["Locale"]} } }; responses: { 200: { content: { "application/json": components["schemas"]["Me"] } } } };
  };
  "/me/registration": {
    put: { parameters: { query?: never }; requestBody: { content: { "application/json": {name:string,nationalId:string,dob:string} } }; responses: { 200: { content: { "application/json": components["schemas"]["Me"] } } } };
  };
  "/me/pin": {
    put: { parameters: { query?: never }; requestBody: { content: { "application/json": {pin:string} } }; responses: { 200: { content: { "application/json": components["schemas"]["Me"] } } } };
  };
  "/me/pin/change": {
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {currentPin:string,newPin:string} } }; responses: { 200: { content: { "application/json": components["schemas"]["Me"] } } } };
  };
  "/me/biometrics": {
    put: { parameters: { query?: never }; requestBody: { content: { "application/json": {pin:string} } }; responses: { 200: { content: { "application/json": components["schemas"]["BiometricEnrollment"] } } } };
    delete: { parameters: { query?: never }; requestBody?: never; responses: { 204: { content?: never } } };
  };
  "/me/signature": {
    put: { parameters: { query?: never }; requestBody: { content: { "application/json": components["schemas"]["SignatureInput"] } }; responses: { 200: { content: { "application/json": components["schemas"]["Me"] } } } };
  };
  "/me/contacts": {
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {contact:string,pin:string} } }; responses: { 200: { content: { "application/json": components["schemas"]["OtpDelivery"] } } } };
  };
  "/me/contacts/verify": {
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {contact:string,code:string} } }; responses: { 200: { content: { "application/json": components["schemas"]["Me"] } } } };
  };
  "/me/contacts/remove": {
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {contact:string,pin:string} } }; responses: { 200: { content: { "application/json": components["schemas"]["Me"] } } } };
  };
  "/me/sessions": {
    get: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["DeviceSession"][] } } } };
  };
  "/me/sessions/{id}": {
    delete: { parameters: { query?: never }; requestBody?: never; responses: { 204: { content?: never } } };
  };
  "/me/export": {
    get: { parameters: { query?: never }; requestBody?: never; responses: { 204: { content?: never } } };
  };
  "/me/delete": {
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {pin:string} } }; responses: { 204: { content?: never } } };
  };
  "/accounts": {
    get: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["AccountList"] } } } };
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {name:string} } }; responses: { 200: { content: { "application/json": components["schemas"]["Account"] } } } };
  };
  "/accounts/{id}/members": {
    get: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["MemberList"] } } } };
  };
  "/accounts/{id}/invitations": {
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {contact:string,role:components["schemas"]["AccountRole"]} } }; responses: { 200: { content: { "application/json": components["schemas"]["MemberList"] } } } };
  };
  "/accounts/{id}/invitations/{invitationId}": {
    delete: { parameters: { query?: never }; requestBody?: never; responses: { 204: { content?: never } } };
  };
  "/accounts/{id}/members/{userId}": {
    patch: { parameters: { query?: never }; requestBody: { content: { "application/json": {role:components["schemas"]["AccountRole"]} } }; responses: { 200: { content: { "application/json": components["schemas"]["MemberList"] } } } };
    delete: { parameters: { query?: never }; requestBody?: never; responses: { 204: { content?: never } } };
  };
  "/membership-invitations/{id}/accept": {
    post: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["Account"] } } } };
  };
  "/membership-invitations/{id}/refuse": {
    post: { parameters: { query?: never }; requestBody?: never; responses: { 204: { content?: never } } };
  };
  "/support/messages": {
    get: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["SupportMessage"][] } } } };
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {body:string,messageId?:string} } }; responses: { 200: { content: { "application/json": components["schemas"]["SupportMessage"] } } } };
  };
  "/support/messages/read": {
    post: { parameters: { query?: never }; requestBody?: never; responses: { 204: { content?: never } } };
  };
  "/staff/conversations": {
    get: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["SupportConversation"][] } } } };
  };
  "/staff/conversations/{userId}/messages": {
    get: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["SupportMessage"][] } } } };
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {body:string,messageId?:string} } }; responses: { 200: { content: { "application/json": components["schemas"]["SupportMessage"] } } } };
  };
  "/staff/conversations/{userId}/read": {
    post: { parameters: { query?: never }; requestBody?: never; responses: { 204: { content?: never } } };
  };
  "/certificate/revoke": {
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {pin:string,reason:components["schemas"]["RevocationReason"]} } }; responses: { 200: { content: { "application/json": components["schemas"]["Certificate"] } } } };
  };
  "/kyc/challenges": {
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {hasConsented:boolean,purpose?:components["schemas"]["KycPurpose"]} } }; responses: { 200: { content: { "application/json": components["schemas"]["KycChallenge"] } } } };
  };
  "/kyc": {
    post: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["KycState"] } } } };
  };
  "/kyc/status": {
    get: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["KycState"] } } } };
  };
  "/kyc/review-request": {
    post: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["KycState"] } } } };
  };
  "/auth/pin-reset": {
    get: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["PinReset"] } } } };
    post: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["PinReset"] } } } };
  };
  "/auth/pin-reset/code": {
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {code:string} } }; responses: { 200: { content: { "application/json": components["schemas"]["PinReset"] } } } };
  };
  "/auth/pin-reset/complete": {
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {pin:string} } }; responses: { 204: { content?: never } } };
  };
  "/staff/cases": {
    get: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["StaffCaseSummary"][] } } } };
  };
  "/staff/cases/{id}": {
    get: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["StaffCase"] } } } };
  };
  "/staff/cases/{id}/images/{index}": {
    get: { parameters: { query?: never }; requestBody?: never; responses: { 204: { content?: never } } };
  };
  "/staff/cases/{id}/decision": {
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {decision:'approve'|'reject',reason:string} } }; responses: { 204: { content?: never } } };
  };
  "/documents": {
    get: { parameters: { query?: {accountId?:string,filter?:components["schemas"]["DocumentFilter"],query?:string,cursor?:string} }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["DocumentList"] } } } };
    post: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["Document"] } } } };
  };
  "/documents/{id}": {
    get: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["Document"] } } } };
    patch: { parameters: { query?: never }; requestBody: { content: { "application/json": {title:string} } }; responses: { 200: { content: { "application/json": components["schemas"]["Document"] } } } };
    delete: { parameters: { query?: never }; requestBody?: never; responses: { 204: { content?: never } } };
  };
  "/documents/{id}/file": {
    put: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["Document"] } } } };
    get: { parameters: { query?: never }; requestBody?: never; responses: { 204: { content?: never } } };
  };
  "/documents/{id}/recipients": {
    put: { parameters: { query?: never }; requestBody: { content: { "application/json": {sequence:components["schemas"]["Sequence"],recipients:{contact:string,role:components["schemas"]["RecipientRole"]}[]} } }; responses: { 200: { content: { "application/json": components["schemas"]["Document"] } } } };
  };
  "/documents/{id}/fields": {
    put: { parameters: { query?: never }; requestBody: { content: { "application/json": {fields:{recipientId:string,type:components["schemas"]["FieldType"],page:number,x:number,y:number,w:number,h:number}[]} } }; responses: { 200: { content: { "application/json": components["schemas"]["Document"] } } } };
  };
  "/documents/{id}/deadline": {
    put: { parameters: { query?: never }; requestBody: { content: { "application/json": {deadline:string|null} } }; responses: { 200: { content: { "application/json": components["schemas"]["Document"] } } } };
  };
  "/documents/{id}/send": {
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {lat?:number,lng?:number} } }; responses: { 200: { content: { "application/json": components["schemas"]["Document"] } } } };
  };
  "/documents/{id}/cancel": {
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {reason?:string,lat?:number,lng?:number} } }; responses: { 200: { content: { "application/json": components["schemas"]["Document"] } } } };
  };
  "/documents/{id}/decline": {
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {reason:string,lat?:number,lng?:number} } }; responses: { 200: { content: { "application/json": components["schemas"]["Document"] } } } };
  };
  "/documents/{id}/review": {
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {decision:'approve'|'return',note?:string,lat?:number,lng?:number} } }; responses: { 200: { content: { "application/json": components["schemas"]["Document"] } } } };
  };
  "/documents/{id}/remind": {
    post: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["Document"] } } } };
  };
  "/documents/{id}/move": {
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {accountId:string} } }; responses: { 200: { content: { "application/json": components["schemas"]["Document"] } } } };
  };
  "/documents/{id}/duplicate": {
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {draftId?:string} } }; responses: { 200: { content: { "application/json": components["schemas"]["Document"] } } } };
  };
  "/documents/{id}/recipients/{recipientId}": {
    patch: { parameters: { query?: never }; requestBody: { content: { "application/json": {contact:string} } }; responses: { 200: { content: { "application/json": components["schemas"]["Document"] } } } };
  };
  "/signing-challenges": {
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {documentIds:string[],pin?:string,biometricSecret?:string} } }; responses: { 200: { content: { "application/json": components["schemas"]["SigningChallenge"] } } } };
  };
  "/signing-challenges/{id}/resend": {
    post: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["SigningChallenge"] } } } };
  };
  "/documents/{id}/sign": {
    post: { parameters: { query?: never }; requestBody: { content: { "application/json": {sha256:string,otp:string,timeZone?:string,lat?:number,lng?:number} } }; responses: { 200: { content: { "application/json": components["schemas"]["Document"] } } } };
  };
  "/documents/{id}/signed-file": {
    get: { parameters: { query?: never }; requestBody?: never; responses: { 204: { content?: never } } };
  };
  "/documents/{id}/audit-certificate": {
    get: { parameters: { query?: never }; requestBody?: never; responses: { 204: { content?: never } } };
  };
  "/recent-recipients": {
    get: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["RecentRecipient"][] } } } };
  };
  "/invitations/{token}": {
    get: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["Invitation"] } } } };
  };
  "/verify": {
    post: { parameters: { query?: never }; requestBody?: never; responses: { 200: { content: { "application/json": components["schemas"]["Verification"] } } } };
  };
}
export interface components {
  schemas: {
    Locale: 'id'|'en';
    Channel: 'email'|'sms';
    OtpDelivery: {contact:string,channel:components["schemas"]["Channel"],expiresInSeconds:number,resendInSeconds:number};
    ServiceInfo: {operatorName:string|null,supportEmail:string,accreditations:string[],isSmsAvailable:boolean,version:string};
    SignIn: {token:string,isNew:boolean};
    SessionStatus: 'registration'|'locked'|'active';
    SessionInfo: {status:components["schemas"]["SessionStatus"],contact:string,pinLockedForSeconds:number|null};
    Registration: {name:string,nationalId:string,dob:string,email:string,phone:string};
    KycStatus: 'none'|'pending'|'verified'|'rejected';
    Me: {id:string,name:string,nationalId:string,dob:string,email:string|null,phone:string|null,contacts:components["schemas"]["ContactEntry"][],kycStatus:components["schemas"]["KycStatus"],locale:components["schemas"]["Locale"],hasPin:boolean,biometricEnabled:boolean,isStaff:boolean,pinLockedForSeconds:number|null,signatureImage:components["schemas"]["SignatureImage"]|null,certificate:components["schemas"]["Certificate"]|null,unreadSupportMessageCount:number};
    ContactEntry: {contact:string,channel:components["schemas"]["Channel"],isVerified:boolean};
    SignatureImage: {path:string,width:number,height:number,strokeWidth:number|null};
    SignatureInput: {type:'drawn',strokes:number[][][]}|{type:'typed',text:string};
    BiometricEnrollment: {biometricSecret:string};
    DeviceSession: {id:string,deviceName:string|null,createdAt:string,lastSeenAt:string,isCurrent:boolean};
    AccountRole: 'owner'|'member';
    Account: {id:string,type:'personal'|'organisation',name:string,role:components["schemas"]["AccountRole"],memberCount:number,waitingDocumentCount:number};
    AccountList: {accounts:components["schemas"]["Account"][],invitations:components["schemas"]["MembershipInvitation"][]};
    MembershipInvitation: {id:string,organisationName:string,inviterName:string,role:components["schemas"]["AccountRole"]};
    MemberList: {members:components["schemas"]["Member"][],invitations:components["schemas"]["PendingMember"][]};
    Member: {userId:string,name:string,role:components["schemas"]["AccountRole"],isMe:boolean};
    PendingMember: {id:string,contact:string,role:components["schemas"]["AccountRole"]};
    SupportMessage: {id:string,body:string,isFromStaff:boolean,authorName:string,createdAt:string};
    SupportConversation: {userId:string,userName:string,lastMessage:components["schemas"]["SupportMessage"],unreadCount:number};
    CertificateState: 'active'|'expired'|'revoked';
    Certificate: {id:string,serial:string,issuerName:string,issuedAt:string,expiresAt:string,state:components["schemas"]["CertificateState"],revokedAt:string|null,isRenewable:boolean};
    RevocationReason: 'key_compromise'|'affiliation_changed'|'superseded'|'cessation_of_operation'|'unspecified';
    KycPrompt: 'neutral'|'blink'|'turn_left'|'turn_right';
    KycPurpose: 'enrollment'|'renewal'|'pin_reset';
    KycChallenge: {id:string,prompts:components["schemas"]["KycPrompt"][],expiresAt:string,purpose:components["schemas"]["KycPurpose"],isCardRequired:boolean};
    KycState: {kycStatus:components["schemas"]["KycStatus"],checkStatus:'none'|'pending'|'staff_review'|'verified'|'rejected',purpose:components["schemas"]["KycPurpose"]|null,reason:string|null,reasonCode:string|null,remainingAttemptCount:number,nextAttemptAt:string|null,canRequestReview:boolean};
    PinReset: {step:'not_started'|'liveness'|'checking'|'code'|'staff_review'|'new_pin',reason:string|null,delivery:components["schemas"]["OtpDelivery"]|null};
    StaffCaseSummary: {id:string,type:'enrollment'|'renewal'|'pin_reset'|'recovery',userName:string,createdAt:string};
    StaffCase: {id:string,type:'enrollment'|'renewal'|'pin_reset'|'recovery',userName:string,nationalId:string,dob:string,createdAt:string,reason:string|null,scores:{name:string,value:number}[],images:{index:number,label:string}[],existingUserName:string|null};
    DocumentState: 'draft'|'in_progress'|'completed'|'declined'|'cancelled';
    Sequence: 'serial'|'parallel';
    RecipientRole: 'signer'|'reviewer';
    RecipientState: 'waiting'|'pending'|'signed'|'approved'|'returned'|'declined';
    FieldType: 'signature'|'date';
    DocumentFilter: 'need_action'|'waiting'|'completed'|'drafts'|'declined';
    DisplayStatus: 'draft'|'returned'|'your_turn_to_sign'|'your_turn_to_review'|'waiting'|'completed'|'declined'|'cancelled'|'expired';
    DocumentSummary: {id:string,title:string,senderName:string,isSender:boolean,state:components["schemas"]["DocumentState"],displayStatus:components["schemas"]["DisplayStatus"],completedStepCount:number,totalStepCount:number,deadline:string|null,updatedAt:string};
    DocumentList: {items:components["schemas"]["DocumentSummary"][],nextCursor:string|null,filterCounts:components["schemas"]["FilterCounts"]};
    FilterCounts: {needAction:number,waiting:number,completed:number,drafts:number,declined:number};
    Recipient: {id:string,contact:string,name:string|null,isMe:boolean,role:components["schemas"]["RecipientRole"],order:number,state:components["schemas"]["RecipientState"],pendingSince:string|null,openedAt:string|null,actedAt:string|null,note:string|null,isBlocked:boolean,canCorrectContact:boolean,signatureImage:components["schemas"]["SignatureImage"]|null,signedDateText:string|null,signedLabelText:string|null,signedTimeText:string|null,certificateSerial:string|null};
    Field: {id:string,recipientId:string,type:components["schemas"]["FieldType"],page:number,x:number,y:number,w:number,h:number};
    PageSize: {width:number,height:number};
    ExistingSignature: {signerName:string|null,page:number,x:number,y:number,w:number,h:number};
    AuditEvent: {id:string,action:components["schemas"]["AuditAction"],actorName:string|null,isMe:boolean,at:string,ip:string|null,lat:number|null,lng:number|null,note:string|null};
    AuditAction: 'created'|'file_replaced'|'sent'|'opened'|'signed'|'approved'|'returned'|'declined'|'cancelled'|'expired'|'completed'|'reminded'|'contact_corrected'|'moved'|'sender_changed';
    ActionAvailability: {isAllowed:boolean,reasonCode:string|null,reason:string|null};
    ReturnNote: {reviewerName:string,note:string,at:string};
    Document: {id:string,accountId:string,ownerId:string,title:string,senderName:string,isSender:boolean,state:components["schemas"]["DocumentState"],displayStatus:components["schemas"]["DisplayStatus"],sequence:components["schemas"]["Sequence"],sha256:string,sizeBytes:number,pageCount:number,pages:components["schemas"]["PageSize"][],existingSignatures:components["schemas"]["ExistingSignature"][],isNormalized:boolean,recipients:components["schemas"]["Recipient"][],fields:components["schemas"]["Field"][],auditEvents:components["schemas"]["AuditEvent"][],allowedActions:components["schemas"]["AllowedActions"],completedStepCount:number,totalStepCount:number,deadline:string|null,returnNote:components["schemas"]["ReturnNote"]|null,statusUrl:string|null,createdAt:string,updatedAt:string};
    SigningChallenge: {id:string,contact:string,channel:components["schemas"]["Channel"],expiresInSeconds:number,resendInSeconds:number};
    RecentRecipient: {contact:string,name:string|null};
    Invitation: {senderName:string,maskedContact:string,channel:components["schemas"]["Channel"],documentId:string|null,accountId:string|null};
    Verification: {verdict:components["schemas"]["Verdict"],emptyFieldCount:number,reason:string|null,signatures:components["schemas"]["VerifiedSignature"][]};
    Verdict: 'tampered'|'unsupported'|'unsigned'|'invalid'|'modified'|'untrusted'|'indeterminate'|'incomplete'|'valid';
    VerifiedSignature: {type:'signature'|'timestamp',signerName:string|null,signedAt:string|null,issuerName:string|null,certificateNotBefore:string|null,certificateNotAfter:string|null,isIntact:boolean|null,modificationLevel:'none'|'signatures'|'form_values'|'annotations'|'disallowed',modifiedFieldNames:string[],certificateStatus:'valid'|'expired'|'revoked'|'unknown',isTrusted:boolean,hasTimestamp:boolean,hasValidationData:boolean};
    AllowedActions: {read:components["schemas"]["ActionAvailability"]|null,edit:components["schemas"]["ActionAvailability"]|null,delete:components["schemas"]["ActionAvailability"]|null,send:components["schemas"]["ActionAvailability"]|null,sign:components["schemas"]["ActionAvailability"]|null,approve:components["schemas"]["ActionAvailability"]|null,return:components["schemas"]["ActionAvailability"]|null,decline:components["schemas"]["ActionAvailability"]|null,cancel:components["schemas"]["ActionAvailability"]|null,remind:components["schemas"]["ActionAvailability"]|null,duplicate:components["schemas"]["ActionAvailability"]|null,move:components["schemas"]["ActionAvailability"]|null,downloadSigned:components["schemas"]["ActionAvailability"]|null,downloadAuditCertificate:components["schemas"]["ActionAvailability"]|null};
  };
}
