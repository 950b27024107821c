alter type attendance_request_cause add value 'otherSite';
