<?xml version="1.0" encoding="utf-8"?>
<!-- The files are copies of assets/fonts, because resource names must be lowercase. -->
<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font app:font="@font/pretendard_medium" app:fontStyle="normal" app:fontWeight="500" />
    <font app:font="@font/pretendard_semibold" app:fontStyle="normal" app:fontWeight="600" />
    <font app:font="@font/pretendard_bold" app:fontStyle="normal" app:fontWeight="700" />
</font-family>
