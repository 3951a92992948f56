<!-- mark.svg as an Android drawable. The status bar uses only its outline. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="700" android:viewportHeight="700">
  <group android:translateX="-162" android:translateY="-148">
    <path android:fillColor="#FFFFFF"
      android:pathData="M408,310a104,104 0 1,0 208,0a104,104 0 1,0 -208,0M204,712a78,78 0 1,0 156,0a78,78 0 1,0 -156,0M434,712a78,78 0 1,0 156,0a78,78 0 1,0 -156,0M664,712a78,78 0 1,0 156,0a78,78 0 1,0 -156,0" />
    <path android:strokeColor="#FFFFFF" android:strokeWidth="42"
      android:pathData="M512,310V712M282,712V580q0,-64 64,-64H678q64,0 64,64V712" />
  </group>
</vector>
