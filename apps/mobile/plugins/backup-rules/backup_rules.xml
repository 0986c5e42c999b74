<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. See data_extraction_rules.xml for why the database is left out. -->
<full-backup-content>
  <include domain="file" path="recovery" />
</full-backup-content>
